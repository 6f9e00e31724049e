import { Router, type Request } from 'express';
import { ALL_COUNTRIES } from '../../../src/models/alertProvider';
import { ALERT_PROVIDERS } from '../../../src/services/alerts/sources';
import { CAP_FEEDS } from '../../../src/services/alerts/sources/capFeeds';
import {
  createCapMessage,
  createEcccFeature,
  createFeatureCollection,
  createMeteoAlarmFeed,
  createNwsFeature,
} from './jsonFormats';
import {
  createRoutineWarnings,
  createSevereWarning,
  SAMPLE_AREAS,
  type SampleArea,
  type SampleWarning,
} from './sampleWarnings';
import {
  FAILING_PROVIDER_COOKIE,
  ISSUED_AT_COOKIE,
  readCookie,
} from './scenarioCookies';
import {
  createGdacsItem,
  createMetServiceItem,
  formatCapMessage,
  formatRssFeed,
} from './xmlFormats';

const METEOALARM_AREAS: Record<string, SampleArea[]> = {
  ireland: [SAMPLE_AREAS.dublin],
  austria: [SAMPLE_AREAS.vienna, SAMPLE_AREAS.carinthia],
};

/** Routine warnings for all of `areas`, and the workbench's severe one for the first. */
function listWarnings(request: Request, areas: SampleArea[]): SampleWarning[] {
  const issuedAt = Number(
    readCookie(request.headers.cookie ?? '', ISSUED_AT_COOKIE),
  );
  const warnings = areas.flatMap(area =>
    createRoutineWarnings(area, Date.now()),
  );
  return issuedAt && areas[0]
    ? [createSevereWarning(areas[0], issuedAt), ...warnings]
    : warnings;
}

/** Answers for every alert provider, in its own wire format. */
export function createAlertFeeds(): Router {
  const router = Router();
  ALERT_PROVIDERS.forEach(({ host, countries }) => {
    const providerScope = countries.includes(ALL_COUNTRIES)
      ? 'worldwide'
      : 'national';
    router.use(`/${host}`, (request, response, next) => {
      if (
        readCookie(request.headers.cookie ?? '', FAILING_PROVIDER_COOKIE) ===
        providerScope
      ) {
        response.send('<html><body>Down for maintenance</body></html>');
      } else {
        next();
      }
    });
  });

  router.get('/api.weather.gov/alerts/active', (request, response) => {
    const isMaryland = (request.query.area ?? 'MD') === 'MD';
    const warnings = listWarnings(
      request,
      isMaryland ? [SAMPLE_AREAS.baltimore, SAMPLE_AREAS.garrett] : [],
    );
    response.json(
      createFeatureCollection(
        warnings.map(warning => createNwsFeature(warning)),
      ),
    );
  });
  router.get(
    '/api.weather.gc.ca/collections/weather-alerts/items',
    (request, response) => {
      const features = listWarnings(request, [SAMPLE_AREAS.ottawa]).map(
        warning => createEcccFeature(warning),
      );
      response.json({
        ...createFeatureCollection(features),
        numberMatched: features.length,
        numberReturned: features.length,
      });
    },
  );
  router.get(
    '/feeds.meteoalarm.org/api/v1/warnings/feeds-:slug',
    (request, response) => {
      response.json(
        createMeteoAlarmFeed(
          listWarnings(request, METEOALARM_AREAS[request.params.slug] ?? []),
        ),
      );
    },
  );
  router.get('/www.gdacs.org/xml/rss.xml', (request, response) => {
    const items = listWarnings(request, [
      SAMPLE_AREAS.tokyo,
      SAMPLE_AREAS.beira,
    ])
      .filter(warning => warning.endsAt > Date.now())
      .map(warning => createGdacsItem(warning));
    response.type('xml').send(formatRssFeed(items));
  });
  router.get('/alerts.metservice.com/cap/rss', (request, response) => {
    response
      .type('xml')
      .send(
        formatRssFeed(
          listWarnings(request, [SAMPLE_AREAS.wellington]).map(
            createMetServiceItem,
          ),
        ),
      );
  });
  router.get('/alerts.metservice.com/cap/alert', (request, response, next) => {
    const warning = listWarnings(request, [SAMPLE_AREAS.wellington]).find(
      ({ id }) => id === request.query.id,
    );
    if (warning) {
      response.type('xml').send(formatCapMessage(createCapMessage(warning)));
    } else {
      next();
    }
  });

  // The remaining CAP feeds are empty.
  CAP_FEEDS.forEach(([, , , url]) => {
    const { host, pathname } = new URL(url);
    router.get(`/${host}${pathname}`, (_request, response) => {
      response.type('xml').send(formatRssFeed([]));
    });
  });
  return router;
}
