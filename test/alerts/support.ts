import express from 'express';
import {
  createCapInfo,
  createCapMessage,
  createFeatureCollection,
  createNwsFeature,
} from '../../dev/server/alerts/jsonFormats';
import {
  createSevereWarning,
  SAMPLE_AREAS,
} from '../../dev/server/alerts/sampleWarnings';
import {
  formatCapMessage,
  formatRssFeed,
} from '../../dev/server/alerts/xmlFormats';
import { groupAlertsByFilter } from '../../src/models/alert';
import { getCoverageStatus } from '../../src/models/alertProvider';
import { parseCapDocument } from '../../src/services/alerts/formats/capXml';
import { convertToBytes } from '../../src/utils/bytes';
import { startServer } from '../support/startServer';
import { GRANTED_PERMISSIONS, startTestApp } from '../support/startTestApp';
import { waitUntil } from '../support/waitUntil';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
/** The start time of the virtual clock. */
export const NOW = Date.UTC(2027, 0, 8, 12);
/** A severe flood warning for Baltimore that ends after six hours. */
export const WARNING = createSevereWarning(SAMPLE_AREAS.baltimore, NOW);

export const OTTAWA = { lat: 45.4215, lon: -75.6972 };
export const VIENNA = { lat: 48.2082, lon: 16.3738 };
export const WELLINGTON = { lat: -41.2866, lon: 174.7756 };
export const NWS_PATH = '/api.weather.gov/alerts/active';
export const GDACS_PATH = '/www.gdacs.org/xml/rss.xml';

/** `content` is text, or a value to serialize as JSON. */
export function parseContent(parseBody, content, languageTags = ['en-GB']) {
  const text = typeof content === 'string' ? content : JSON.stringify(content);
  return parseBody(convertToBytes(text), {
    provider: { code: 'test', host: 'feeds.holdfast.test' },
    now: NOW,
    languageTags,
    yieldIfDue: async () => {},
  });
}

export function createCapXml(infoOverrides = {}, messageOverrides = {}) {
  return formatCapMessage(
    createCapMessage(WARNING, {
      info: [createCapInfo(WARNING, infoOverrides)],
      ...messageOverrides,
    }),
  );
}

export async function parseCap(xml, languageTags?) {
  return (await parseContent(parseCapDocument, xml, languageTags)).batch;
}

/** Each argument overrides the properties of one copy of WARNING. */
export function createNwsFeed(...propertyOverrides) {
  return createFeatureCollection(
    propertyOverrides.map(overrides => createNwsFeature(WARNING, overrides)),
  );
}

async function createAlertDriver(app, server) {
  const { alerts, settings, network } = app.services;
  await settings.updateSettings({ isOnboarded: true });
  await app.clock.advanceTime(0);
  const getProviders = () => alerts.poller.store.getState().providers;
  const driver = {
    ...app,
    ...server,
    getAlerts: (filter = 'active') =>
      groupAlertsByFilter(
        alerts.repository.store.getState().alerts,
        app.clock.getTime(),
      )[filter],
    getProvider: code =>
      getProviders().find(provider => provider.code === code),
    getCoverage: () =>
      getCoverageStatus(
        getProviders().filter(provider => provider.enabled),
        alerts.areas.store.getState().area.countryCode,
        { isOnline: network.isOnline, now: app.clock.getTime() },
      ),
    async waitForPolls() {
      await app.clock.advanceTime(0);
      await waitUntil(
        () => !getProviders().some(provider => provider.isPolling),
      );
      await alerts.repository.reconcileAlerts();
    },
    /** Replaces some responses and polls. */
    async pollFeeds(changedResponses = {}) {
      Object.assign(server.responses, changedResponses);
      await alerts.refreshAlerts();
      await driver.waitForPolls();
    },
    async moveTo(position) {
      app.phone.setState({ position });
      await app.services.location.requestFix();
      await driver.waitForPolls();
    },
    restartApp: async () => createAlertDriver(await app.restartApp(), server),
  };
  await driver.pollFeeds();
  return driver;
}

/** Starts the app and polls once. `responses` maps /HOST/PATH to a body or an Express handler. */
export async function startAlertApp(responses = {}, phoneState = {}) {
  const server = {
    responses: {
      [GDACS_PATH]: formatRssFeed([]),
      [NWS_PATH]: createNwsFeed(),
      ...responses,
    },
    statusCodes: [],
  };
  const handleRequest = express().use((request, response) => {
    const body = server.responses[request.path] ?? formatRssFeed([]);
    if (typeof body === 'function') {
      body(request, response);
    } else {
      response.send(body);
    }
    server.statusCodes.push(response.statusCode);
  });
  const app = await startTestApp({
    servicesUrl: await startServer(handleRequest),
    phoneState: { permissions: GRANTED_PERMISSIONS, ...phoneState },
  });
  return createAlertDriver(app, server);
}
