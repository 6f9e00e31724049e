import { expect, test } from './support/fixtures';
import { downloadRegion } from './support/mapActions';

// The fill of Patterson Park in the sample tiles.
const PARK_COLOR = [200, 230, 184, 255];

test.use({ viewport: { width: 390, height: 844 } });

async function saveRegion(phone) {
  await phone.completeFirstRun();
  await downloadRegion(phone);
}

async function openResource(phone, query, name) {
  await phone.screen
    .getByRole('textbox', { name: 'Search places' })
    .fill(query);
  await phone.tapButton(new RegExp(`^${name}`));
  await expect(phone.screen.getByRole('heading', { name })).toBeVisible();
}

async function countParkPixels(page) {
  const screenshot = await page.screenshot();
  return page.evaluate(
    async ([base64, color]) => {
      const image = new Image();
      image.src = `data:image/png;base64,${base64}`;
      await image.decode();
      const context = new OffscreenCanvas(image.width, image.height).getContext(
        '2d',
      );
      context.drawImage(image, 0, 0);
      const { data } = context.getImageData(0, 0, image.width, image.height);
      const [expectedPixel] = new Uint32Array(Uint8Array.from(color).buffer);
      return new Uint32Array(data.buffer).filter(
        pixel => pixel === expectedPixel,
      ).length;
    },
    [screenshot.toString('base64'), PARK_COLOR],
  );
}

async function dragMouse(page, from, to) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 8 });
  await page.mouse.up();
}

function getUserDotBox(phone) {
  return phone.screen.getByRole('img', { name: 'Your position' }).boundingBox();
}

test('acceptance 4: tiles and hospital pins are drawn after a restart in airplane mode', async ({
  page,
  phone,
}) => {
  await saveRegion(phone);
  await phone.setState({ isAirplaneMode: true });
  await phone.restartApp();
  await expect(phone.getText('Nearest help')).toBeVisible();
  await phone.openTab('Map');
  await phone.screen.getByRole('checkbox', { name: 'Hospitals' }).click();

  await expect(phone.getButton('Canton Community Hospital')).toBeInViewport();
  await expect(phone.getButton('Old Park Pump')).toBeHidden();
  await expect.poll(() => countParkPixels(page)).toBeGreaterThan(10_000);
});

test('acceptance 5: Call opens the dialer with the number', async ({
  phone,
}) => {
  await saveRegion(phone);
  await phone.tapButton('Canton Community Hospital');
  await phone.tapButton('Call: Canton Community Hospital');

  expect(await phone.getActivity('Dialled')).toEqual(['tel:+14105550103']);
});

test('acceptance 5: Call is absent without a number', async ({ phone }) => {
  await saveRegion(phone);
  await openResource(phone, 'PUMP', 'Old Park Pump');

  await expect(phone.getButton(/^Directions/)).toBeVisible();
  await expect(phone.getButton(/^Call/)).toHaveCount(0);
});

test('one tap on Home leads to the nearest three resources', async ({
  phone,
}) => {
  await phone.completeFirstRun();
  await phone.tapButton('Download around me');

  await expect(phone.getButton(/, [\d.]+ (ft|mi)$/)).toHaveText([
    /Water fountain or tap/,
    /Old Park Pump/,
    /Assembly point/,
  ]);
});

test('several numbers are offered as a choice', async ({ phone }) => {
  await phone.completeFirstRun();
  await phone.tapButton('Download around me');
  await phone.tapButton('See all: Nearest help');
  await openResource(phone, 'eastside', 'Eastside Medical Center');
  await phone.tapButton('Call: Eastside');
  await phone.tapButton('Call +1 410-555-0102');

  expect(await phone.getActivity('Dialled')).toEqual(['tel:+14105550102']);
});

test('the map returns to the user after a drag', async ({ page, phone }) => {
  await phone.completeFirstRun();
  await phone.openTab('Map');
  const { x, y } = await getUserDotBox(phone);
  const getDotX = async () => (await getUserDotBox(phone)).x;
  await dragMouse(page, { x: 40, y }, { x: 160, y });
  await expect.poll(getDotX).toBeGreaterThan(x + 80);
  await phone.tapButton('Centre on my position');

  await expect.poll(getDotX).toBeCloseTo(x, 0);
});

test('a pinch enlarges the tiles', async ({ page, phone }) => {
  await saveRegion(phone);
  await expect.poll(() => countParkPixels(page)).toBeGreaterThan(10_000);
  const initialPixelCount = await countParkPixels(page);
  const session = await page.context().newCDPSession(page);
  const sendTouches = (type, offsets) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map((offset, id) => ({
        id,
        x: 195 + offset,
        y: 485,
      })),
    });
  await sendTouches('touchStart', [-30, 30]);
  for (let offset = 40; offset <= 150; offset += 10) {
    await sendTouches('touchMove', [-offset, offset]);
  }
  await sendTouches('touchEnd', []);

  await expect
    .poll(() => countParkPixels(page))
    .toBeGreaterThan(2 * initialPixelCount);
});

test('dragging a corner past the tile limit is refused with the reason', async ({
  page,
  phone,
}) => {
  await phone.completeFirstRun();
  await phone.openTab('Map');
  await phone.tapButton('Offline regions');
  await phone.tapButton('Choose an area');
  for (let step = 0; step < 4; step += 1) {
    await phone.tapButton('Zoom out');
  }
  await expect(phone.getButton(/^Download: /)).toBeEnabled();
  const dot = await getUserDotBox(phone);
  const corner = {
    x: dot.x + dot.width / 2 - 85,
    y: dot.y + dot.height / 2 - 100,
  };
  await dragMouse(page, corner, { x: 30, y: 120 });

  await expect(phone.getText('the limit is 50,000 map squares')).toBeVisible();
  await expect(phone.getButton(/^Download: /)).toBeDisabled();
});
