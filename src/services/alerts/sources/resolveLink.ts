import { FeedError } from '../FeedError';

/** Resolves a link in a feed to an HTTPS URL. A feed cannot direct the phone to another host. */
export function resolveLink(link: string, feedUrl: string): string {
  const feedHost = new URL(feedUrl).host;
  const { host, pathname, search } = new URL(link, feedUrl);
  if (host !== feedHost) {
    throw new FeedError(
      'invalidFormat',
      `Expected a link to ${feedHost}, received one to "${host}"`,
    );
  }
  return `https://${host}${pathname}${search}`;
}
