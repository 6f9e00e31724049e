const VERSION_PATTERN = /^\d{1,3}\.\d{1,3}\.\d{1,3}$/;

/** Maps 1.2.3 to 1002003, so that every later version has a greater build number. */
export function computeBuildNumber(version: string): number {
  if (!VERSION_PATTERN.test(version)) {
    throw new Error(
      `version "${version}" must be three integers from 0 to 999, separated by dots`,
    );
  }
  return version
    .split('.')
    .reduce((buildNumber, part) => buildNumber * 1000 + Number(part), 0);
}
