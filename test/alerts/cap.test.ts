import fc from 'fast-check';
import { createCapInfo } from '../../dev/server/alerts/jsonFormats';
import { FeedError } from '../../src/services/alerts/FeedError';
import { createCapXml, HOUR_MS, NOW, parseCap, WARNING } from './support';

const REFERENCES = 'sender,earlier,2027-01-08T10:00:00+00:00';
const createParameter = (valueName, value) => ({
  parameter: [{ valueName, value }],
});

async function parseFirstAlert(infoOverrides) {
  return (await parseCap(createCapXml(infoOverrides))).alerts[0];
}

test('maps a message to an alert', async () => {
  expect(await parseFirstAlert({})).toMatchObject({
    id: WARNING.id,
    headline: 'Flash Flood Warning',
    description: WARNING.description,
    instruction: WARNING.instruction,
    severity: 'severe',
    areaDesc: 'Baltimore City',
    onset: NOW,
    expires: NOW + 6 * HOUR_MS,
    guideId: 'flood',
  });
});

test.each([
  ['a byte-order mark', xml => `\ufeff${xml}`],
  ['CRLF line ends', xml => xml.replaceAll('\n', '\r\n')],
  ['namespace prefixes', xml => xml.replace(/<(\/?)(?=\w)/g, '<$1cap:')],
  ['CDATA', xml => xml.replace(WARNING.instruction, '<![CDATA[$&]]>')],
  [
    'a tag inside a comment',
    xml => xml.replace('<info>', '<!-- </alert> --><info>'),
  ],
  [
    'an EDXL envelope',
    xml =>
      `<EDXLDistribution><xmlContent>${xml.slice(xml.indexOf('<alert'))}</xmlContent></EDXLDistribution>`,
  ],
])('reads the same alert with %s', async (_name, transformXml) => {
  const xml = createCapXml({ description: 'One\nTwo' });

  expect(await parseCap(transformXml(xml))).toEqual(await parseCap(xml));
});

test.each([
  { status: 'Test' },
  { status: 'Exercise' },
  { scope: 'Private' },
  { msgType: 'Ack' },
])('omits a message with %j', async overrides => {
  expect(await parseCap(createCapXml({}, overrides))).toMatchObject({
    alerts: [],
    isComplete: true,
  });
});

test.each([
  ['a cancellation', {}, 'Cancel'],
  [
    'an extreme all-clear',
    { severity: 'Extreme', responseType: ['AllClear'] },
    'Update',
  ],
  [
    'a green awareness level',
    createParameter('awareness_level', '1; green; Minor'),
    'Update',
  ],
])(
  '%s cancels its references and is not an alert',
  async (_name, info, msgType) => {
    const batch = await parseCap(
      createCapXml(info, { msgType, references: REFERENCES }),
    );

    expect(batch.alerts).toEqual([]);
    expect(batch.canceledMessageIds).toContain('earlier');
  },
);

test('a test cancellation cancels nothing', async () => {
  const batch = await parseCap(
    createCapXml(
      {},
      { status: 'Test', msgType: 'Cancel', references: REFERENCES },
    ),
  );

  expect(batch.canceledMessageIds).toEqual([]);
});

test('an update that references itself does not replace itself', async () => {
  const { alerts } = await parseCap(
    createCapXml(
      {},
      { msgType: 'Update', identifier: 'earlier', references: REFERENCES },
    ),
  );

  expect(alerts[0].replacedMessageIds).toEqual([]);
});

test.each([
  ['awareness_level', '4; red; Extreme', 'Moderate', 'extreme'],
  ['alertlevel', 'Green', 'Moderate', 'minor'],
  ['ColourCode', 'Orange', 'Moderate', 'severe'],
  ['ColourCode', 'Yellow', 'Severe', 'severe'],
  ['other', 'Red', 'Grave', 'unknown'],
])(
  'grades %s=%s with severity %s as %s',
  async (name, value, severity, expectedSeverity) => {
    const alert = await parseFirstAlert({
      severity,
      ...createParameter(name, value),
    });

    expect(alert.severity).toBe(expectedSeverity);
  },
);

test.each([
  [['es-ES', 'fr-CA'], 'fr-FR'],
  [['ja-JP'], 'en-GB'],
])(
  'a user with languages %j gets the %s block',
  async (languageTags, expectedLanguage) => {
    const info = ['is-IS', 'en-GB', 'fr-FR'].map(language =>
      createCapInfo(WARNING, { language, headline: language }),
    );
    const { alerts } = await parseCap(createCapXml({}, { info }), languageTags);

    expect(alerts.map(alert => alert.headline)).toEqual([expectedLanguage]);
  },
);

test('each block in one language is an alert', async () => {
  const info = ['Minor', 'Extreme'].map(severity =>
    createCapInfo(WARNING, { severity }),
  );
  const { alerts } = await parseCap(createCapXml({}, { info }));

  expect(alerts.map(alert => alert.severity)).toEqual(['minor', 'extreme']);
});

test('a message without times lasts 72 hours from when it was sent', async () => {
  expect(await parseFirstAlert({ onset: null, expires: null })).toMatchObject({
    onset: NOW,
    expires: NOW + 72 * HOUR_MS,
    hasEndTime: false,
  });
});

test.each(['tel:911', 'file:///data', 'intent://scan'])(
  'replaces the link %s with the provider site',
  async web => {
    expect((await parseFirstAlert({ web })).sourceUrl).toBe(
      'https://feeds.holdfast.test/',
    );
  },
);

test.each([
  '',
  'Not found',
  '<html><body>Maintenance</body></html>',
  '{"alert":1}',
])('rejects %j instead of reading it as no alerts', async text => {
  await expect(parseCap(text)).rejects.toThrow(FeedError);
});

test('a corrupted message is either read or rejected with FeedError', async () => {
  const xml = createCapXml();
  const fragments = fc.constantFrom(
    '<',
    '>',
    '&',
    '<!--',
    '<![CDATA[',
    '<a b="',
    '<script>',
    '<style>',
    '</info>',
    '<alert>',
    '<?',
    '<!',
  );
  await fc.assert(
    fc.asyncProperty(fc.nat(xml.length), fragments, async (index, fragment) => {
      const outcome = await parseCap(
        xml.slice(0, index) + fragment + xml.slice(index),
      ).catch(error => error);
      return outcome instanceof FeedError || outcome.alerts.length <= 1;
    }),
    { numRuns: 500 },
  );
});
