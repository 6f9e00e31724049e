import { ALL_COUNTRIES } from '../../../models/alertProvider';
import { parseGdacsFeed } from '../formats/gdacs';
import { createAlertSource } from './AlertSource';

export const gdacsSource = createAlertSource({
  provider: {
    code: 'gdacs',
    name: 'GDACS',
    countries: [ALL_COUNTRIES],
    host: 'www.gdacs.org',
    disclosure: 'nothing',
  },
  listUrls: () => ['https://www.gdacs.org/xml/rss.xml'],
  fetchUrl: (url, context) => context.fetchDocument(url, parseGdacsFeed),
});
