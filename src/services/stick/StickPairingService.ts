import { createStore } from 'zustand/vanilla';
import type { Advertisement } from '../../device/radio';
import { t } from '../../i18n';
import { stickNameSchema, type StickFailure } from '../../models/stick';
import type { Dependencies } from '../app/services';
import { requestPairing } from './handshake';
import { openChannel, type StickChannel } from './StickChannel';
import { StickError } from './StickError';

export interface PairingState {
  isPairing: boolean;
  /** Of the last attempt. */
  failure: StickFailure | 'notSaved' | null;
}

interface PairingAttempt {
  channel: StickChannel | null;
}

/** Runs one pairing attempt at a time and hands its result to the StickService. */
export class StickPairingService {
  readonly store = createStore<PairingState>(() => ({
    isPairing: false,
    failure: null,
  }));
  private attempt: PairingAttempt | null = null;

  constructor(
    private readonly dependencies: Dependencies<
      'device' | 'scope' | 'permissions' | 'bluetooth' | 'stick'
    >,
  ) {}

  /** Never rejects; a failure appears in `store`. */
  async pairStick({ deviceId, name, rssi }: Advertisement): Promise<void> {
    const { device, stick } = this.dependencies;
    if (this.attempt) {
      return;
    }
    const attempt: PairingAttempt = { channel: null };
    this.attempt = attempt;
    this.store.setState({ isPairing: true, failure: null });
    let channel: StickChannel | undefined;
    try {
      channel = await openChannel(this.dependencies, deviceId);
      if (attempt !== this.attempt) {
        channel.close();
        return;
      }
      attempt.channel = channel;
      const { key, firmware } = await requestPairing(device, channel);
      // The wearer has confirmed, so `cancelPairing` must no longer close the channel.
      attempt.channel = null;
      const now = device.clock.getTime();
      await stick.addStick(
        {
          id: deviceId,
          name: stickNameSchema.catch(t('stick.title')).parse(name),
          battery: null,
          rssi,
          firmware,
          pairedAt: now,
          lastSeen: now,
          key,
          lastPressId: 0,
          isProfileOutdated: true,
        },
        channel,
      );
      this.endAttempt(attempt, null);
      this.requestBackgroundLocation();
    } catch (error) {
      channel?.close();
      this.endAttempt(
        attempt,
        error instanceof StickError ? error.failure : 'notSaved',
      );
    }
  }

  /** Also dismisses the last failure. */
  cancelPairing(): void {
    this.attempt?.channel?.close();
    this.endAttempt(this.attempt, null);
  }

  /** Does not prompt a user who has skipped or refused location. */
  private requestBackgroundLocation(): void {
    const { scope, permissions } = this.dependencies;
    if (
      permissions.isGranted('location') &&
      !permissions.isGranted('backgroundLocation')
    ) {
      scope.runTask(() => permissions.requestPermission('backgroundLocation'));
    }
  }

  private endAttempt(
    attempt: PairingAttempt | null,
    failure: PairingState['failure'],
  ): void {
    if (attempt === this.attempt) {
      this.attempt = null;
      this.store.setState({ isPairing: false, failure });
    }
  }
}
