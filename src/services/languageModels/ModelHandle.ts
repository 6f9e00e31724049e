import { Mutex } from 'async-mutex';
import type { LoadedModel } from '../../device/modelRuntime';
import type { ModelFile, ModelRole, Pooling } from '../../models/languageModel';
import type { Dependencies } from '../app/services';

export function getModelDirectory(role: ModelRole): string {
  return `models/${role}`;
}

/** One configured model: its file, and the context that is loaded from it on demand. */
export class ModelHandle {
  state: 'available' | 'installed' | 'loadFailed' = 'available';
  private readonly mutex = new Mutex();
  private readonly modelPath: string;
  /** Exists from the start of a load until the first operation ends, so it survives a crash. */
  private readonly loadMarkerPath: string;
  private loadedModel: LoadedModel | null = null;

  constructor(
    private readonly dependencies: Dependencies<
      'device' | 'scope' | 'system' | 'storage'
    >,
    readonly role: ModelRole,
    readonly config: ModelFile & { pooling?: Pooling },
    private readonly onStateChange: () => void,
  ) {
    this.modelPath = `${getModelDirectory(role)}/${config.sha256}.gguf`;
    this.loadMarkerPath = `${getModelDirectory(role)}/loading`;
  }

  async restoreState(): Promise<void> {
    const { plaintextFiles } = this.dependencies.storage;
    const sizeBytes = await plaintextFiles.getFileSize(this.modelPath);
    if (sizeBytes !== this.config.sizeBytes) {
      // Removes a truncated file, or one that an earlier build configured.
      await this.deleteFile();
      return;
    }
    const markerSize = await plaintextFiles.getFileSize(this.loadMarkerPath);
    this.setState(markerSize === null ? 'installed' : 'loadFailed');
  }

  async installFile(sourcePath: string): Promise<void> {
    const { plaintextFiles } = this.dependencies.storage;
    await plaintextFiles.moveFile(sourcePath, this.modelPath);
    this.setState('installed');
  }

  deleteFile(): Promise<void> {
    const { plaintextFiles } = this.dependencies.storage;
    return this.mutex.runExclusive(async () => {
      await this.releaseContext();
      await plaintextFiles.deletePath(getModelDirectory(this.role));
      this.setState('available');
    });
  }

  async clearLoadFailure(): Promise<void> {
    const { plaintextFiles } = this.dependencies.storage;
    await plaintextFiles.deletePath(this.loadMarkerPath);
    await this.restoreState();
  }

  /** Queues `operation`. Rejects unless the model is installed and the app is in the foreground. */
  runOperation<Result>(
    operation: (model: LoadedModel) => Promise<Result>,
  ): Promise<Result> {
    const { scope, system, storage } = this.dependencies;
    return this.mutex.runExclusive(async () => {
      const isActive = system.store.getState().isForeground && !scope.isClosed;
      if (this.state !== 'installed' || !isActive) {
        throw new Error(
          `Cannot run model "${this.role}": state=${this.state}, isActive=${isActive}`,
        );
      }
      if (this.loadedModel) {
        return operation(this.loadedModel);
      }
      this.loadedModel = await this.loadContext();
      try {
        // Weights are memory-mapped, so memory use peaks in the first operation.
        return await operation(this.loadedModel);
      } finally {
        await storage.plaintextFiles.deletePath(this.loadMarkerPath);
      }
    });
  }

  unloadModel(): Promise<void> {
    return this.mutex.runExclusive(() => this.releaseContext());
  }

  private async loadContext(): Promise<LoadedModel> {
    const { device, storage } = this.dependencies;
    await storage.plaintextFiles.writeFile(
      this.loadMarkerPath,
      new Uint8Array(),
    );
    try {
      return await device.modelRuntime.loadModel(
        this.modelPath,
        this.config.pooling,
      );
    } catch (error) {
      this.setState('loadFailed');
      throw error;
    }
  }

  private async releaseContext(): Promise<void> {
    const model = this.loadedModel;
    this.loadedModel = null;
    await model?.releaseModel();
  }

  private setState(state: ModelHandle['state']): void {
    this.state = state;
    this.onStateChange();
  }
}
