import { createMemoryDisk } from '../../dev/node/memoryDisk';
import { createCrashReporter } from '../../src/native/createCrashReporter';

/** Models Crashlytics without automatic upload: one decision per launch, about earlier launches. */
function createPhone({ canDeleteFiles = true } = {}) {
  const { files } = createMemoryDisk();
  const phone = { stored: [], sent: [], startCount: 0, launchApp };

  async function launchApp({ isEnabled, isOnline = true }) {
    const listeners = new Set();
    const reporter = createCrashReporter({
      fileSystem: files,
      network: {
        subscribeToConnectivity(listener) {
          listeners.add(listener);
          listener(isOnline);
          return () => listeners.delete(listener);
        },
      },
      async startSdk() {
        phone.startCount += 1;
        let unsentCount = phone.stored.length;
        const takeUnsentReports = () => {
          const reports = phone.stored.splice(0, unsentCount);
          unsentCount = 0;
          return reports;
        };
        return {
          recordError: error => phone.stored.push(error.message),
          sendUnsentReports: () => phone.sent.push(...takeUnsentReports()),
          deleteUnsentReports: async () => takeUnsentReports(),
        };
      },
      async deleteReportFiles() {
        if (canDeleteFiles) {
          phone.stored = [];
        }
      },
    });
    await reporter.setEnabled(isEnabled);
    return {
      setEnabled: reporter.setEnabled,
      connectNetwork: () => listeners.forEach(listener => listener(true)),
      async recordError(message) {
        reporter.record(new Error(message));
        await new Promise(setImmediate);
      },
    };
  }

  return phone;
}

async function createPhoneWithReport() {
  const phone = createPhone();
  const app = await phone.launchApp({ isEnabled: true });
  await app.recordError('report');
  return phone;
}

describe('createCrashReporter', () => {
  test('does not start the SDK without consent', async () => {
    const phone = createPhone();
    const app = await phone.launchApp({ isEnabled: false });
    await app.recordError('report');
    expect(phone.startCount).toBe(0);
  });

  test('sends a report at the next launch', async () => {
    const phone = await createPhoneWithReport();
    await phone.launchApp({ isEnabled: true });
    expect(phone.sent).toEqual(['report']);
  });

  test('holds reports until the phone is online', async () => {
    const phone = await createPhoneWithReport();
    const app = await phone.launchApp({ isEnabled: true, isOnline: false });
    expect(phone.sent).toEqual([]);
    app.connectNetwork();
    expect(phone.sent).toEqual(['report']);
  });

  test('records an error that occurs while the SDK starts', async () => {
    const phone = createPhone();
    const app = await phone.launchApp({ isEnabled: false });
    await Promise.all([app.setEnabled(true), app.recordError('report')]);
    expect(phone.stored).toEqual(['report']);
  });

  test('stops sending before setEnabled(false) settles', async () => {
    const phone = await createPhoneWithReport();
    const app = await phone.launchApp({ isEnabled: true, isOnline: false });
    const disabling = app.setEnabled(false);
    app.connectNetwork();
    await disabling;
    expect(phone.sent).toEqual([]);
  });

  test('discards errors after it is disabled', async () => {
    const phone = createPhone();
    const app = await phone.launchApp({ isEnabled: true });
    await app.setEnabled(false);
    await app.recordError('report');
    expect(phone.stored).toEqual([]);
  });

  test('deletes reports of the current launch when disabled', async () => {
    const phone = createPhone();
    const app = await phone.launchApp({ isEnabled: true });
    await app.recordError('report');
    await app.setEnabled(false);
    expect(phone.stored).toEqual([]);
  });

  describe('when deleting the report files has no effect', () => {
    test('never sends a native crash from while it was disabled', async () => {
      const phone = createPhone({ canDeleteFiles: false });
      const app = await phone.launchApp({ isEnabled: true });
      await app.setEnabled(false);
      phone.stored.push('native crash');
      await phone.launchApp({ isEnabled: true });
      await phone.launchApp({ isEnabled: true });
      expect(phone.sent).toEqual([]);
    });

    test('never sends a report from before it was disabled', async () => {
      const phone = createPhone({ canDeleteFiles: false });
      const app = await phone.launchApp({ isEnabled: true });
      await app.recordError('report');
      await app.setEnabled(false);
      await app.setEnabled(true);
      await phone.launchApp({ isEnabled: true });
      expect(phone.sent).toEqual([]);
    });
  });
});
