import { createMemoryDisk } from '../../dev/node/memoryDisk';
import { cryptography } from '../../dev/standIns/cryptography';
import {
  CorruptFileError,
  EncryptedFiles,
} from '../../src/storage/EncryptedFiles';
import { convertToBytes, convertToString } from '../../src/utils/bytes';

async function writeSampleFiles() {
  const disk = createMemoryDisk();
  const files = new EncryptedFiles(
    disk.files,
    cryptography,
    new Uint8Array(32),
  );
  await files.writeFile('marker/first', convertToBytes('marker one'));
  await files.writeFile('marker/second', convertToBytes('marker two'));
  return { files, contents: disk.fileContents };
}

test('stores neither the name nor the content in plaintext', async () => {
  const { contents } = await writeSampleFiles();

  expect(
    [...contents].map(([path, bytes]) => path + convertToString(bytes)).join(),
  ).not.toContain('marker');
});

test('rejects a modified file', async () => {
  const { files, contents } = await writeSampleFiles();
  [...contents.values()][0][15] ^= 1;

  await expect(files.readFile('marker/first')).rejects.toThrow(
    CorruptFileError,
  );
});

test('rejects the content of another file', async () => {
  const { files, contents } = await writeSampleFiles();
  const [firstPath, secondPath] = contents.keys();
  contents.set(firstPath, contents.get(secondPath));

  await expect(files.readFile('marker/first')).rejects.toThrow(
    CorruptFileError,
  );
});
