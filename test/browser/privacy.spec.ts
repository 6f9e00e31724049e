import { DEFAULT_POSITION } from '../../dev/standIns/simulatedPhone';
import { configureModel } from './support/configureModel';
import { expect, test } from './support/fixtures';
import { downloadRegion } from './support/mapActions';
import { readStoredFiles } from './support/readStoredFiles';
import { addPhone, holdSos } from './support/sosActions';
import { pairStick, saveProfile } from './support/stickActions';

const MARKERS = {
  profile: 'quokkaprofile',
  question: 'quokkaquestion',
  note: 'quokkanote',
};
const COORDINATES = [DEFAULT_POSITION.lat, DEFAULT_POSITION.lon];
const TILE_ADDRESS_PATTERN = /\b1[0-6]([/_-])\d{3,5}\1\d{3,5}\b/;

function listTextEncodings(text) {
  return [Buffer.from(text), Buffer.from(text, 'utf16le')];
}

function listNumberEncodings(value) {
  const encodeDouble = () => Buffer.from(Float64Array.of(value).buffer);
  return [
    ...listTextEncodings(String(value)),
    encodeDouble(),
    encodeDouble().reverse(),
  ];
}

const PRIVATE_BYTE_SEQUENCES = [
  ...Object.values(MARKERS).flatMap(listTextEncodings),
  ...COORDINATES.flatMap(listNumberEncodings),
];
const PLAINTEXT_SIGNATURES = [
  Buffer.from('SQLite format 3'),
  Buffer.from('\x89PNG\r\n\x1a\n', 'latin1'),
];

function containsAny(bytes, sequences) {
  return sequences.some(sequence => bytes.includes(sequence));
}

function exposesData({ path, content }) {
  const bytes = Buffer.concat([Buffer.from(`${path}\n`), content]);
  return (
    containsAny(bytes, [...PRIVATE_BYTE_SEQUENCES, ...PLAINTEXT_SIGNATURES]) ||
    TILE_ADDRESS_PATTERN.test(bytes.toString('latin1'))
  );
}

/** The network stand-in sends https://HOST/PATH to /services/HOST/PATH. Null for workbench assets. */
function getRequestedHost(request) {
  const { host, pathname } = new URL(request.url());
  return host === new URL(process.env.WORKBENCH_URL).host
    ? (pathname.match(/^\/services\/([^/]+)/)?.[1] ?? null)
    : host;
}

async function runTour(phone) {
  await phone.completeFirstRun();
  await phone.installPack('First aid');
  await phone.askQuestion(`how to do CPR on ${MARKERS.question}`);
  await expect(phone.getText(MARKERS.question)).toBeVisible();
  await downloadRegion(phone);
  await phone.openTab('Alerts');
  await expect(phone.getButton(/^Moderate, /).first()).toBeVisible();
  await saveProfile(phone, MARKERS.profile);
  await phone.openTab('Home');
  await phone.tapButton('Set up: Language model');
  await phone.tapButton('Add a type or note');
  await phone.screen.getByRole('textbox', { name: 'Note' }).fill(MARKERS.note);
  await phone.tapButton('Save for my SOS');
  await holdSos(phone);
}

async function readDisclosedHosts(phone) {
  await phone.openTab('Settings');
  await phone.tapButton(/^About/);
  const recipientCells = phone.getText(/\n[a-z.-]+$/);
  await expect(recipientCells.first()).toBeVisible();
  const texts = await recipientCells.allTextContents();
  return new Set(texts.flatMap(text => text.split('\n').slice(1)));
}

test('a full tour exposes no private data', async ({ page, phone }) => {
  test.slow();
  const requests = [];
  page.context().on('request', request => requests.push(request));
  await configureModel(phone);
  await runTour(phone);

  await test.step('the markers survive a restart, so they were stored', async () => {
    await phone.restartApp();
    await expect(phone.getText(MARKERS.note)).toBeVisible();
    await phone.tapButton(/^Medical card/);
    await expect(phone.getText(MARKERS.profile)).toBeVisible();
    await phone.goBack();
    await phone.openTab('Assistant');
    await expect(phone.getText(MARKERS.question)).toBeVisible();
  });

  await test.step('the requested hosts are exactly those in About', async () => {
    const requestedHosts = requests.map(getRequestedHost).filter(Boolean);

    expect(new Set(requestedHosts)).toEqual(await readDisclosedHosts(phone));
  });

  await test.step('no request carries a marker or the position', async () => {
    const leakingRequests = requests
      .map(request =>
        JSON.stringify([request.url(), request.headers(), request.postData()]),
      )
      .filter(text => containsAny(Buffer.from(text), PRIVATE_BYTE_SEQUENCES));

    expect(leakingRequests).toEqual([]);
  });

  await test.step('no file or file name holds a marker, coordinate or tile address', async () => {
    const files = await readStoredFiles(phone);

    expect(files.map(({ path }) => path)).toEqual(
      expect.arrayContaining([
        expect.stringContaining('-database/'),
        expect.stringContaining('/encrypted/'),
      ]),
    );
    expect(files.filter(exposesData).map(({ path }) => path)).toEqual([]);
  });
});

async function expectScreen(phone, title) {
  await expect(
    phone.screen.getByRole('heading', { name: title, exact: true }).first(),
  ).toBeVisible();
  await expect(
    phone.screen.getByRole('progressbar', { name: 'Loading' }),
  ).toBeHidden();
}

/** Each step is a button's name and the title of the screen that it opens. Ends on `tabName`. */
async function visitScreens(phone, tabName, ...steps) {
  await phone.openTab(tabName);
  for (const [buttonName, title] of steps) {
    await phone.getButton(buttonName).first().click();
    await expectScreen(phone, title);
  }
  for (let depth = steps.length; depth > 0; depth -= 1) {
    await phone.goBack();
  }
}

test('every screen opens while every request hangs', async ({
  page,
  phone,
}) => {
  test.slow();
  await phone.completeFirstRun();
  await phone.installPack('First aid');
  await phone.openTab('Alerts');
  await expect(phone.getButton(/^Moderate, /).first()).toBeVisible();
  await phone.setState({ networkSpeed: 'stalled' });
  await configureModel(phone);

  await phone.askQuestion('how to do CPR');
  await visitScreens(phone, 'Assistant', [/^Source: /, 'Guide']);
  await visitScreens(phone, 'Guides', [
    'First aid, Installed',
    'Knowledge pack',
  ]);
  await visitScreens(
    phone,
    'Map',
    ['Offline regions', 'Offline regions'],
    ['Choose an area', 'Choose an area'],
  );
  await visitScreens(phone, 'Alerts', [/^Moderate, /, 'Alert']);
  await visitScreens(phone, 'Alerts', [/^Your areas/, 'Your areas']);
  await visitScreens(phone, 'Settings', [/^Region/, 'Region']);
  await visitScreens(
    phone,
    'Settings',
    [/^Storage use/, 'Storage use'],
    [/^Language models/, 'Language models'],
  );
  await visitScreens(
    phone,
    'Settings',
    [/^About/, 'About'],
    [/^Credits/, 'Credits and licences'],
  );
  await saveProfile(phone);
  await visitScreens(phone, 'Home', [/^Medical card/, 'Medical card']);
  await visitScreens(phone, 'Home', ['Stroke, Act FAST', /^Stroke/]);
  await visitScreens(phone, 'Home', [/^Phones, /, 'SOS nearby']);
  await visitScreens(phone, 'Home', ['Add a type or note', 'Type and note']);
  await pairStick(phone);
  await phone.tapButton('Rename stick');
  await expectScreen(phone, 'Rename stick');

  const sender = await addPhone(page, 'B');
  await sender.setState({ networkSpeed: 'stalled' });
  await holdSos(sender);
  await expectScreen(phone, 'Incoming SOS');
});
