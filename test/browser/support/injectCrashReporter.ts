import { createCrashReporter } from '../../support/crashReporter';

/** Restarts the app with the stand-in, which runs in the test process and so outlives restarts. */
export async function injectCrashReporter(phone) {
  const crashReporter = createCrashReporter();
  await phone.page.exposeFunction(
    'setReporterEnabled',
    crashReporter.setEnabled,
  );
  await phone.page.exposeFunction('recordReport', crashReporter.record);
  await phone.page.addInitScript(() => {
    window.crashReporter = {
      setEnabled: isEnabled => window.setReporterEnabled(isEnabled),
      record: ({ name, message, stack }) =>
        window.recordReport({ name, message, stack }),
    };
  });
  await phone.restartApp();
  return crashReporter;
}
