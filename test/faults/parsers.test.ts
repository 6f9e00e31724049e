import { attempt } from 'es-toolkit';
import fc from 'fast-check';
import { createHash } from 'node:crypto';
import { stringify } from 'yaml';
import { DEV_CONFIG } from '../../dev/standIns/createStandInDevice';
import { systemClock } from '../../src/device/clock';
import { formatStickPages } from '../../src/i18n/formatStickPages';
import { buildConfigSchema } from '../../src/models/buildConfig';
import { parseGuideLink } from '../../src/models/guide';
import { EMPTY_PROFILE, normalizeProfileText } from '../../src/models/profile';
import { normalizeNote } from '../../src/models/sos';
import {
  decodeReceipts,
  encodeReceipts,
} from '../../src/services/mesh/receipt';
import { parseCatalog } from '../../src/services/packs/catalog';
import { installPackFile } from '../../src/services/packs/installPackFile';
import { runIncrementally } from '../../src/services/resources/incrementalTask';
import { OverpassError } from '../../src/services/resources/OverpassError';
import { parseOverpassResponse } from '../../src/services/resources/parseOverpassResponse';
import { decodeStickPacket } from '../../src/services/stick/wire/codec';
import { ContentError } from '../../tools/packs/ContentError';
import { parseYaml } from '../../tools/packs/parseYaml';
import { buildSamplePack } from '../support/samplePacks';
import { arbitraryText, mutateJson, truncateText } from './mutations';
import { createInstallation } from './support';

const { catalogJson, packFiles } = buildSamplePack('1.0.0');
const arbitraryBytes = fc.uint8Array({ maxLength: 400, size: 'max' });

test('a mutated catalog is refused or names only files on its own host', () => {
  fc.assert(
    fc.property(mutateJson(catalogJson), json => {
      const [, entries] = attempt(() => parseCatalog(json));
      for (const { file } of entries ?? []) {
        expect(new URL(file, DEV_CONFIG.packCatalogUrl).host).toBe(
          'packs.holdfast.test',
        );
      }
    }),
  );
});

test('a mutated pack with a matching checksum never leaves the pack without its guide', async () => {
  const { services } = await createInstallation().launchApp();
  const [packJson] = Object.values(packFiles);
  const [entry] = parseCatalog(catalogJson);
  const installJson = json =>
    installPackFile(
      services,
      { ...entry, sha256: createHash('sha256').update(json).digest('hex') },
      Buffer.from(json),
    );
  await installJson(packJson);

  await fc.assert(
    fc.asyncProperty(mutateJson(packJson), async json => {
      await Promise.allSettled([installJson(json)]);
      expect(
        await services.storage.database.orm.values('SELECT id FROM chunks'),
      ).toHaveLength(1);
    }),
  );
});

test('a mutated Overpass reply gives only named, located resources or an OverpassError', () => {
  const reply = createInstallation().hostedContent[DEV_CONFIG.overpassUrl];
  return fc.assert(
    fc.asyncProperty(mutateJson(reply), async json => {
      const resources = await runIncrementally(
        parseOverpassResponse(json, { regionId: 'block', updatedAt: 0 }),
        systemClock,
      ).catch(error => {
        expect(error).toBeInstanceOf(OverpassError);
        return [];
      });
      for (const { name, lat, lon } of resources) {
        expect(name).toMatch(/\S/);
        expect(Math.abs(lat)).toBeLessThanOrEqual(90);
        expect(Math.abs(lon)).toBeLessThanOrEqual(180);
      }
    }),
  );
});

test('any question is answered or refused', async () => {
  const { packs, retrieval } = (await createInstallation().launchApp())
    .services;
  await packs.installBundledPack('first-aid');
  const words = fc.oneof(
    arbitraryText,
    fc.constantFrom('baby', 'not', 'breathing', '3', 'years old', 'burn'),
  );

  await fc.assert(
    fc.asyncProperty(fc.array(words, { maxLength: 4 }), async questionWords => {
      const { kind } = await retrieval.retrieveGuidance(
        questionWords.join(' '),
      );
      expect(['found', 'noGuidance']).toContain(kind);
    }),
  );
});

test.each([
  ['an SOS note', normalizeNote],
  ['profile text', normalizeProfileText],
])(
  'normalizing %s twice equals normalizing it once',
  (_name, normalizeText) => {
    fc.assert(
      fc.property(arbitraryText.map(normalizeText), text => {
        expect(normalizeText(text)).toBe(text);
      }),
    );
  },
);

test('any profile text gives at least one stick page', () => {
  fc.assert(
    fc.property(arbitraryText.map(normalizeProfileText), allergies => {
      expect(formatStickPages({ ...EMPTY_PROFILE, allergies })).not.toEqual([]);
    }),
  );
});

test('a guide link is refused or read in full', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom(...'ab1-#/:\n') }),
      target => {
        const link = parseGuideLink(`guide:${target}`);
        const parsedTarget =
          link && [link.guideId, link.sectionId].filter(Boolean).join('#');
        expect([null, target]).toContain(parsedTarget);
      },
    ),
  );
});

test('receipts decoded from arbitrary bytes encode to a prefix of those bytes', () => {
  fc.assert(
    fc.property(arbitraryBytes, bytes => {
      const encodedBytes = encodeReceipts(decodeReceipts(bytes));
      expect(encodedBytes).toEqual(bytes.slice(0, encodedBytes.length));
    }),
  );
});

test('arbitrary bytes from a stick never throw', () => {
  fc.assert(
    fc.property(fc.nat(32), arbitraryBytes, (kindCode, bytes) => {
      expect(() =>
        decodeStickPacket(Uint8Array.of(kindCode, ...bytes)),
      ).not.toThrow();
    }),
  );
});

test('a mutated configuration file parses or throws a ContentError', () => {
  const yaml = stringify(DEV_CONFIG);
  fc.assert(
    fc.property(truncateText(yaml), arbitraryText, (prefix, suffix) => {
      const [error] = attempt(() =>
        parseYaml(prefix + suffix, buildConfigSchema, {
          path: 'config.yaml',
          line: 1,
        }),
      );
      return error === null || error instanceof ContentError;
    }),
  );
});
