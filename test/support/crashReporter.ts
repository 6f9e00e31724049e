/** The Crashlytics stand-in. It keeps every report, even while disabled, so tests see any leak. */
export function createCrashReporter() {
  const crashReporter = {
    reports: [],
    /** The argument of each `setEnabled` call. */
    enabledValues: [],
    async setEnabled(isEnabled) {
      crashReporter.enabledValues.push(isEnabled);
    },
    record(error) {
      crashReporter.reports.push(error);
    },
  };
  return crashReporter;
}
