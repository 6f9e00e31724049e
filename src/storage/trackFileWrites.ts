import type { FileSystem } from '../device/fileSystem';
import type { OperationTracker } from './OperationTracker';

export function trackFileWrites(
  fileSystem: FileSystem,
  tracker: OperationTracker,
): FileSystem {
  return {
    ...fileSystem,
    writeFile: (path, bytes) =>
      tracker.runOperation(() => fileSystem.writeFile(path, bytes)),
    appendFile: (path, bytes) =>
      tracker.runOperation(() => fileSystem.appendFile(path, bytes)),
    moveFile: (sourcePath, targetPath) =>
      tracker.runOperation(() => fileSystem.moveFile(sourcePath, targetPath)),
    deletePath: path => tracker.runOperation(() => fileSystem.deletePath(path)),
  };
}
