// The workbench controls the feeds through cookies, so each browser context has its own scenario.

/** Epoch milliseconds at which a severe alert was issued, or empty. */
export const ISSUED_AT_COOKIE = 'severeAlertIssuedAt';
/** "national", "worldwide" or empty. */
export const FAILING_PROVIDER_COOKIE = 'failingAlertProvider';

export function readCookie(cookieHeader: string, name: string): string {
  return (
    new URLSearchParams(cookieHeader.replaceAll('; ', '&')).get(name) ?? ''
  );
}
