import axe from 'axe-core';
import { findControlFaults } from './findControlFaults';
import { findLayoutFaults } from './findLayoutFaults';

/** Resizes the phones in the workbench and relaunches the app at `fontScale`. */
export async function configureDisplay(phone, { width, height, fontScale }) {
  await phone.page.setViewportSize({ width: 1500, height: height + 100 });
  await phone.page.addStyleTag({
    content: `.phone-screen { width: ${width}px; height: ${height}px }`,
  });
  await phone.getButton('Get started').waitFor();
  await phone.setState({ fontScale });
  await phone.restartApp();
}

/** Waits for loading and transitions to end. Returns the open dialog, or else the whole screen. */
export async function getSettledRoot(phone) {
  await phone.screen
    .getByRole('progressbar', { name: /^Loading$/ })
    .waitFor({ state: 'hidden' });
  const root = phone.screen.locator('#root, [aria-modal="true"]').last();
  await root.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await document.fonts.ready;
    document
      .getAnimations()
      .filter(({ effect }) => effect.getTiming().iterations !== Infinity)
      .forEach(animation => animation.finish());
    await new Promise(requestAnimationFrame);
  });
  return root;
}

async function findAxeFaults(root, options) {
  if (!(await root.evaluate(() => 'axe' in window))) {
    await root.page().frame('A').addScriptTag({ content: axe.source });
  }
  return root.evaluate(async (element, runOptions) => {
    const { violations } = await window.axe.run(element, {
      ...runOptions,
      resultTypes: ['violations'],
      selectors: false,
    });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
      );
  }, options);
}

export async function inspectLayout(phone) {
  const root = await getSettledRoot(phone);
  return [
    ...(await root.evaluate(findControlFaults)),
    ...(await root.evaluate(findLayoutFaults)),
  ];
}

/** The themes differ only in color, so the dark pass runs only axe's color rules. */
export async function inspectThemes(phone) {
  const lightFaults = await findAxeFaults(await getSettledRoot(phone), {});
  await phone.page.emulateMedia({ colorScheme: 'dark' });
  const darkFaults = await findAxeFaults(await getSettledRoot(phone), {
    runOnly: ['color-contrast', 'link-in-text-block'],
  });
  await phone.page.emulateMedia({ colorScheme: 'light' });
  return [...lightFaults, ...darkFaults.map(fault => `Dark ${fault}`)];
}
