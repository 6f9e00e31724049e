import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import {
  stickNameSchema,
  stickSchema,
  type Stick,
  type StickConnection,
} from '../../models/stick';
import type { Storage } from '../../storage/openStorage';
import { readDocument, writeDocument } from '../../storage/queries/documents';
import { getWallClockOffset } from '../../utils/wallClock';
import type { Dependencies } from '../app/services';
import { openVoiceQuestion, sendSosForPress } from './buttonActions';
import { authenticateStick } from './handshake';
import { Reconnector } from './Reconnector';
import { openChannel, type StickChannel } from './StickChannel';
import { StickError } from './StickError';
import { StickScanner } from './StickScanner';
import { StickSync } from './StickSync';
import type { PacketOfKind } from './wire/protocol';

const DOCUMENT_KEY = 'stick';
const CLEAR_TIMEOUT_MS = 5000;
const CONNECTING_STATUS_TIMEOUT_MS = 10_000;

const documentSchema = z.object({ stick: stickSchema.nullable() });

export interface StickState {
  stick: Stick | null;
  connection: StickConnection;
}

interface Session {
  channel: StickChannel;
  sync: StickSync;
  askCount: number;
  /** The wall clock's offset when authentication set the stick's clock. */
  clockOffset: number;
}

/** Keeps the paired stick connected, and acts on its buttons. */
export class StickService {
  readonly store = createStore<StickState>(() => ({
    stick: null,
    connection: 'connecting',
  }));
  readonly scanner: StickScanner;
  private readonly reconnector: Reconnector;
  private storage: Storage | null = null;
  private session: Session | null = null;

  constructor(
    private readonly dependencies: Dependencies<
      'device' | 'scope' | 'system' | 'bluetooth' | 'mesh' | 'sos' | 'profile'
    >,
  ) {
    const { scope, bluetooth } = dependencies;
    this.reconnector = new Reconnector(dependencies, signal =>
      this.connectStick({ signal }),
    );
    this.scanner = new StickScanner(dependencies, deviceId => {
      const { stick, connection } = this.store.getState();
      if (deviceId === stick?.id && connection !== 'unrecognized') {
        this.reconnector.attemptEarly();
      }
    });
    scope.addCleanup(
      bluetooth.store.subscribe(() => this.updateReconnection()),
    );
  }

  /** Call after the profile has loaded, so that an empty one never replaces the stick's. */
  async attachStorage(storage: Storage): Promise<void> {
    const { scope, profile } = this.dependencies;
    const document = await readDocument(
      storage.database.orm,
      DOCUMENT_KEY,
      documentSchema,
    );
    this.storage = storage;
    this.store.setState({ stick: document?.stick ?? null });
    scope.addCleanup(
      profile.store.subscribe(() =>
        this.recordChanges({ isProfileOutdated: true }),
      ),
    );
    this.updateReconnection();
    // An attempt stays pending, instead of failing, while the stick is out of range.
    scope.setTimer(() => {
      if (
        document?.stick &&
        this.store.getState().connection === 'connecting'
      ) {
        this.store.setState({ connection: 'disconnected' });
      }
    }, CONNECTING_STATUS_TIMEOUT_MS);
  }

  /** Stores a newly paired `stick` and takes over its `channel`. */
  async addStick(stick: Stick, channel: StickChannel): Promise<void> {
    await this.writeStick(stick);
    this.store.setState({ stick, connection: 'connecting' });
    await this.connectStick({ pairingChannel: channel });
  }

  /** Applies `name` at once. Rejects if it is invalid or cannot be saved. */
  async renameStick(name: string): Promise<void> {
    await this.updateStick({ name: stickNameSchema.parse(name) });
  }

  /** Rejects unless the stick has stored the profile. */
  async pushProfile(): Promise<void> {
    if (!(await this.session?.sync.pushProfile())) {
      throw new StickError('unreachable', 'The stick did not accept the pages');
    }
  }

  /**
   * Clears the stick if it is connected, and forgets it either way. Never rejects.
   * Resolves to false when a paired stick did not confirm within CLEAR_TIMEOUT_MS.
   */
  async unpairStick(): Promise<boolean> {
    if (!this.store.getState().stick) {
      return true;
    }
    const response = await this.session?.channel
      .sendRequest({ kind: 'clear' }, CLEAR_TIMEOUT_MS)
      .catch(() => null);
    this.store.setState({ stick: null, connection: 'disconnected' });
    this.session?.channel.close();
    this.updateReconnection();
    await this.writeStick(null).catch(error =>
      this.dependencies.scope.reportError(error),
    );
    return response?.kind === 'accepted';
  }

  private updateReconnection(): void {
    const { status } = this.dependencies.bluetooth.store.getState();
    const isMissing = this.store.getState().stick !== null && !this.session;
    this.scanner.setReconnecting(isMissing);
    if (isMissing && status === 'on') {
      this.reconnector.start();
      return;
    }
    this.reconnector.stop();
    if (isMissing && status !== 'unknown') {
      this.store.setState({ connection: 'disconnected' });
    }
  }

  private async connectStick({
    pairingChannel,
    signal,
  }: {
    pairingChannel?: StickChannel;
    signal?: AbortSignal;
  }): Promise<void> {
    const { id, key } = this.store.getState().stick!;
    let channel = pairingChannel;
    try {
      channel ??= await openChannel(this.dependencies, id, signal);
      const firmware = await authenticateStick(
        this.dependencies.device,
        channel,
        key,
      );
      const { stick } = this.store.getState();
      if (stick?.key !== key) {
        throw new StickError('unreachable', 'Unpaired while connecting');
      }
      this.recordChanges({ firmware });
      this.startSession(channel, stick);
    } catch (error) {
      channel?.close();
      if (!(error instanceof StickError)) {
        throw error;
      }
      if (!this.session) {
        this.store.setState({
          connection:
            error.failure === 'unreachable' ? 'disconnected' : 'unrecognized',
        });
      }
    } finally {
      this.updateReconnection();
    }
  }

  private startSession(channel: StickChannel, { lastPressId }: Stick): void {
    const sync = new StickSync(this.dependencies, channel, lastPressId, () =>
      this.recordChanges({ isProfileOutdated: false }),
    );
    const clockOffset = getWallClockOffset(this.dependencies.device.clock);
    const session = { channel, sync, askCount: 0, clockOffset };
    this.session = session;
    this.store.setState({ connection: 'connected' });
    channel.onStatus = status =>
      this.dependencies.scope.runTask(() => this.handleStatus(session, status));
    channel.addCloseListener(() => {
      this.session = null;
      this.store.setState({ connection: 'disconnected' });
      this.updateReconnection();
    });
  }

  private async handleStatus(
    session: Session,
    {
      pressId,
      pressedAtSeconds,
      askCount,
      batteryPercent,
    }: PacketOfKind<'status'>,
  ): Promise<void> {
    if (askCount !== session.askCount) {
      session.askCount = askCount;
      openVoiceQuestion(this.dependencies);
    }
    if (pressId !== 0 && pressId !== this.store.getState().stick?.lastPressId) {
      sendSosForPress(this.dependencies, pressedAtSeconds, session.clockOffset);
      // The stick keeps the press until the write has settled, in case the app is killed first.
      await this.recordChanges({ lastPressId: pressId });
      this.session?.sync.acknowledgePress(pressId);
    }
    const rssi = await session.channel.link.readRssi().catch(() => null);
    await this.recordChanges({
      rssi,
      battery: batteryPercent,
      lastSeen: this.dependencies.device.clock.getTime(),
    });
  }

  /** Reports a failed write instead of rejecting, because the stick works without it. */
  private recordChanges(changes: Partial<Stick>): Promise<void> {
    return this.updateStick(changes).catch(error =>
      this.dependencies.scope.reportError(error),
    );
  }

  private async updateStick(changes: Partial<Stick>): Promise<void> {
    const previousStick = this.store.getState().stick;
    if (previousStick) {
      const stick = { ...previousStick, ...changes };
      this.store.setState({ stick });
      await this.writeStick(stick);
    }
  }

  private async writeStick(stick: Stick | null): Promise<void> {
    if (!this.storage) {
      throw new Error('writeStick requires open storage');
    }
    await writeDocument(this.storage.database.orm, DOCUMENT_KEY, { stick });
  }
}
