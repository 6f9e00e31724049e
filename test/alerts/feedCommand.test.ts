import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  createGdacsItem,
  formatRssFeed,
} from '../../dev/server/alerts/xmlFormats';
import { addCleanup } from '../support/cleanups';
import { createCapXml, WARNING } from './support';

function runFeedCommand(format, content, ...options) {
  const directory = mkdtempSync(join(tmpdir(), 'feed-'));
  addCleanup(() => rmSync(directory, { recursive: true }));
  const path = join(directory, 'reply');
  writeFileSync(path, content);
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', 'tools/feed/main.ts', format, path, ...options],
    { encoding: 'utf8' },
  );
}

test('prints the alerts in force at a time and a negative latitude', () => {
  const xml = createCapXml({
    area: [{ areaDesc: 'Wellington', circle: '-41.3,174.8 30' }],
  });
  const { stdout } = runFeedCommand(
    'cap',
    xml,
    '--now',
    '2027-01-08T13:00Z',
    '--at',
    '-41.29,174.78',
  );

  expect(JSON.parse(stdout)).toMatchObject([
    { id: WARNING.id, expires: '2027-01-08T18:00:00.000Z' },
  ]);
});

test('an unreadable file exits with status 1 and prints no list', () => {
  expect(runFeedCommand('nws', '<html></html>')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('nws format'),
  });
});

test('a truncated feed exits with status 1 and prints no list', () => {
  const xml = formatRssFeed([createGdacsItem(WARNING)]);

  expect(
    runFeedCommand('gdacs', xml.slice(0, xml.indexOf('</channel>'))),
  ).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('truncated'),
  });
});

test('the GDACS feed is not accepted as a CAP index', () => {
  const item = createGdacsItem(WARNING, {
    guid: 'EQ1',
    'gdacs:severity': 'Magnitude 7M',
  });

  expect(runFeedCommand('cap', formatRssFeed([item]))).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('cap format'),
  });
});
