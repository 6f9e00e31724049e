import { buildPacks } from '../../tools/packs/buildPacks';
import { readContent } from '../../tools/packs/readContent';
import { expect, test } from './support/fixtures';

test.beforeEach(({ phone }) => phone.completeFirstRun());

const QUOTED_TEXT = /100\W+120 times a minute/;

/** Serves a newer first-aid pack with `changes` applied to the adult CPR guide. */
async function publishUpdate(page, changes) {
  const source = readContent('content').find(pack => pack.id === 'first-aid');
  source.manifest.version = '99.0.0';
  Object.assign(
    source.guideFiles.find(file => file.guide.id === 'cpr-adult').guide,
    changes,
  );
  const { catalogJson, packFiles } = buildPacks([source]);
  for (const [name, text] of Object.entries({
    ...packFiles,
    'catalog.json': catalogJson,
  })) {
    await page.route(`**/${name}`, route => route.fulfill({ body: text }));
  }
}

async function askAboutCpr(phone) {
  await phone.installPack('First aid');
  await phone.askQuestion("my dad collapsed and isn't breathing");
  await expect(phone.getButton('Source: CPR for an adult')).toBeVisible();
}

test('Install all installs every pack offline', async ({ phone }) => {
  await phone.setState({ isAirplaneMode: true });
  await phone.openTab('Guides');
  await phone.tapButton(/^Install all: \d+ packs · [\d.]+ [kM]B$/);

  await expect(phone.getText('Every pack is on this phone')).toBeVisible();
});

test('a citation shows what it quoted after its guide is updated', async ({
  page,
  phone,
}) => {
  await askAboutCpr(phone);
  await publishUpdate(page, {
    sections: [{ id: 'steps', heading: 'Revised', body: 'Revised advice.' }],
  });
  await phone.openTab('Guides');
  await phone.tapButton('Update: First aid');
  await expect(phone.getButton('First aid, Installed')).toBeVisible();

  await phone.openTab('Assistant');
  await phone.tapButton('Source: CPR for an adult');

  await expect(phone.getText('This guide has changed')).toBeVisible();
  await expect(phone.getText(QUOTED_TEXT)).toBeVisible();
});

test('a citation shows what it quoted after its guide is deleted', async ({
  page,
  phone,
}) => {
  await publishUpdate(page, { id: 'cpr-without-bundled-copy' });
  await askAboutCpr(phone);
  await phone.openTab('Guides');
  await phone.tapButton('First aid, Installed');
  await phone.tapButton('Delete pack');
  await phone.tapButton(/^Delete$/);

  await phone.openTab('Assistant');
  await phone.tapButton('Source: CPR for an adult');

  await expect(phone.getText('no longer on this phone')).toBeVisible();
  await expect(phone.getText(QUOTED_TEXT)).toBeVisible();
});
