import { createStore } from 'zustand/vanilla';
import type { GenerationRequest } from '../../device/modelRuntime';
import { getDownloadKey } from '../../models/download';
import {
  listMissingModels,
  MODEL_ROLES,
  type LanguageModel,
  type ModelRole,
} from '../../models/languageModel';
import { subscribeToValue } from '../../utils/subscribeToValue';
import type { Dependencies } from '../app/services';
import { PlaintextPartFile } from '../downloads/partFile';
import { describeModel } from './describeModel';
import { getModelDirectory, ModelHandle } from './ModelHandle';

export interface LanguageModelState {
  isLoaded: boolean;
  /** The models that this build configures; empty until `isLoaded`. */
  models: LanguageModel[];
  /** Identifies the vector space. Null unless the embedder is installed and loadable. */
  embedderId: string | null;
  /** The instruct model is installed, the app is in the foreground and low battery mode is off. */
  canGenerate: boolean;
}

function getModelDownloadKey(role: ModelRole): string {
  return getDownloadKey({ kind: 'model', id: role });
}

export class LanguageModelService {
  readonly store = createStore<LanguageModelState>(() => ({
    isLoaded: false,
    models: [],
    embedderId: null,
    canGenerate: false,
  }));
  /** Resolves once the stored models and downloads are in the store. */
  readonly initialLoad: Promise<void>;
  private readonly handles: ModelHandle[];
  private isRestored = false;

  constructor(
    private readonly dependencies: Dependencies<
      | 'device'
      | 'scope'
      | 'system'
      | 'settings'
      | 'network'
      | 'storage'
      | 'downloads'
    >,
  ) {
    const { device, scope, system, settings, downloads } = dependencies;
    const publishState = () => this.publishState();
    const unloadIdleModels = () => this.unloadIdleModels();
    this.handles = MODEL_ROLES.flatMap(role => {
      const config = device.config.models?.[role];
      return config
        ? new ModelHandle(dependencies, role, config, publishState)
        : [];
    });
    [
      subscribeToValue(downloads.store, state => state.downloads, publishState),
      subscribeToValue(
        system.store,
        state => state.isForeground,
        unloadIdleModels,
      ),
      subscribeToValue(
        settings.store,
        state => state.isLowBatteryMode,
        unloadIdleModels,
      ),
      () =>
        Promise.allSettled(this.handles.map(handle => handle.unloadModel())),
    ].forEach(cleanup => scope.addCleanup(cleanup));
    this.initialLoad = this.restoreState()
      .catch(error => scope.reportError(error))
      .then(() => {
        this.isRestored = true;
        publishState();
      });
  }

  /** Starts, resumes or retries the download. Failures appear in the store. */
  async downloadModel(role: ModelRole): Promise<void> {
    await this.initialLoad;
    const { state, config } = this.getHandle(role);
    const { url, sizeBytes, sha256 } = config;
    if (state === 'available') {
      await this.dependencies.downloads.startDownload({
        kind: 'model',
        id: role,
        url,
        sizeBytes,
        sha256,
        metadata: {},
      });
    }
  }

  async downloadMissingModels(): Promise<void> {
    await this.initialLoad;
    for (const { role } of listMissingModels(this.store.getState().models)) {
      await this.downloadModel(role);
    }
  }

  pauseDownload(role: ModelRole): Promise<void> {
    return this.dependencies.downloads.pauseDownload(getModelDownloadKey(role));
  }

  /** Deletes the installed file or the partial download. */
  async deleteModel(role: ModelRole): Promise<void> {
    await this.dependencies.downloads.cancelDownload(getModelDownloadKey(role));
    await this.getHandle(role).deleteFile();
  }

  clearLoadFailure(role: ModelRole): Promise<void> {
    return this.getHandle(role).clearLoadFailure();
  }

  /** Resolves to unit vectors. Rejects in the background and while `embedderId` is null. */
  async embedTexts(
    texts: string[],
    kind: 'query' | 'document',
  ): Promise<Float32Array[]> {
    const { models } = this.dependencies.device.config;
    const prefix = models?.embedder?.[`${kind}Prefix`] ?? '';
    const handle = this.getHandle('embedder');
    const vectors: Float32Array[] = [];
    // One operation per text, so a query never waits for a whole batch of documents.
    for (const text of texts) {
      vectors.push(
        await handle.runOperation(model => model.embedText(prefix + text)),
      );
    }
    return vectors;
  }

  async generateText(request: GenerationRequest): Promise<void> {
    await this.getHandle('instruct').runOperation(model =>
      model.generateText(request),
    );
  }

  private findHandle(role: string): ModelHandle | undefined {
    return this.handles.find(handle => handle.role === role);
  }

  private getHandle(role: string): ModelHandle {
    const handle = this.findHandle(role);
    if (!handle) {
      throw new Error(`The build configuration has no models.${role}`);
    }
    return handle;
  }

  private async restoreState(): Promise<void> {
    const { storage, downloads } = this.dependencies;
    for (const role of MODEL_ROLES) {
      await (this.findHandle(role)?.restoreState() ??
        storage.plaintextFiles.deletePath(getModelDirectory(role)));
    }
    await downloads.registerInstaller('model', {
      openPartFile: job => new PlaintextPartFile(this.dependencies, job.sha256),
      installFile: (job, file) => this.getHandle(job.id).installFile(file.path),
    });
    for (const role of MODEL_ROLES) {
      const handle = this.findHandle(role);
      const key = getModelDownloadKey(role);
      const isJobCurrent =
        handle?.state === 'available' &&
        handle.config.sha256 === downloads.getDownload(key)?.job.sha256;
      if (!isJobCurrent) {
        await downloads.cancelDownload(key);
      }
    }
  }

  private isModelAllowed(role: ModelRole): boolean {
    const { system, settings } = this.dependencies;
    const isDisabled =
      role === 'instruct' && settings.store.getState().isLowBatteryMode;
    return system.store.getState().isForeground && !isDisabled;
  }

  private unloadIdleModels(): void {
    this.publishState();
    this.handles
      .filter(handle => !this.isModelAllowed(handle.role))
      .forEach(handle =>
        this.dependencies.scope.runTask(() => handle.unloadModel()),
      );
  }

  private publishState(): void {
    if (!this.isRestored) {
      return;
    }
    const { device, downloads } = this.dependencies;
    const isInstalled = (role: ModelRole) =>
      this.findHandle(role)?.state === 'installed';
    const embedder = isInstalled('embedder') && device.config.models?.embedder;
    this.store.setState({
      isLoaded: true,
      models: this.handles.map(handle =>
        describeModel(
          handle,
          downloads.getDownload(getModelDownloadKey(handle.role)),
        ),
      ),
      embedderId: embedder
        ? [embedder.sha256, embedder.pooling, embedder.documentPrefix].join(':')
        : null,
      canGenerate: isInstalled('instruct') && this.isModelAllowed('instruct'),
    });
  }
}
