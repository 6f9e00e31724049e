import type { Alert } from '../../src/models/alert';
import { readOverpassFile } from './overpass';
import { parseArguments } from './parseArguments';
import { readAlertFile } from './readAlertFile';

const {
  positionals: [format, path],
  now,
  at: position,
} = parseArguments();

function serializeAlert(alert: Alert) {
  return {
    id: alert.id,
    provider: alert.provider,
    headline: alert.headline,
    description: alert.description,
    instruction: alert.instruction,
    severity: alert.severity,
    areaDesc: alert.areaDesc,
    onset: new Date(alert.onset),
    expires: new Date(alert.expires),
    sourceUrl: alert.sourceUrl,
    fetchedAt: new Date(alert.fetchedAt),
  };
}

async function readRecords(): Promise<object[]> {
  if (format === 'overpass') {
    return readOverpassFile(path).map(resource => ({
      ...resource,
      updatedAt: new Date(resource.updatedAt),
    }));
  }
  const { alerts, isComplete } = await readAlertFile(
    format,
    path,
    now,
    position,
  );
  if (!isComplete) {
    console.error(
      `${path}: Some items are missing or unreadable, so the list is incomplete`,
    );
  }
  return alerts.map(serializeAlert);
}

readRecords().then(
  records => console.log(JSON.stringify(records, null, 2)),
  (error: Error) => {
    console.error(`${path}: ${error.message}`);
    process.exitCode = 1;
  },
);
