import {
  createDatabaseDriver,
  createFileSystem,
} from '../../dev/standIns/disk';
import { createKeystore } from '../../dev/standIns/keystore';

const WRITE_STATEMENT_PATTERN =
  /^(insert|update|delete|create|alter|drop|commit|pragma user_version =)/i;

/**
 * Wraps the storage of one process. At write number `faultIndex` after `armFault`,
 * "kill" fails that write and all later ones, and "diskFull" leaves no free space.
 */
export class FaultInjector {
  /** Describes the write that the fault interrupted; null until then. */
  interruptedWrite = null;
  private fault = null;
  private writeCount = 0;

  constructor(
    private readonly phone,
    private readonly disk,
  ) {}

  /** `fault`: `kind`, `faultIndex`, and `onKill`, which is called at the moment of a kill. */
  armFault(fault) {
    this.fault = fault;
    this.writeCount = 0;
  }

  createDeviceOverrides() {
    const keystore = createKeystore(this.phone);
    const fileSystem = createFileSystem(this.phone, this.disk);
    const databaseDriver = createDatabaseDriver(this.phone, this.disk);
    return {
      keystore: {
        ...keystore,
        writeSecret: this.wrapWrite(keystore.writeSecret),
        deleteAllSecrets: this.wrapWrite(keystore.deleteAllSecrets),
      },
      fileSystem: {
        ...fileSystem,
        writeFile: this.wrapContentWrite(fileSystem, fileSystem.writeFile),
        appendFile: this.wrapContentWrite(fileSystem, fileSystem.appendFile),
        moveFile: this.wrapWrite(fileSystem.moveFile),
        deletePath: this.wrapWrite(fileSystem.deletePath),
      },
      databaseDriver: {
        ...databaseDriver,
        openDatabase: async keyHex =>
          this.wrapConnection(
            await this.wrapWrite(databaseDriver.openDatabase)(keyHex),
          ),
        deleteDatabase: this.wrapWrite(databaseDriver.deleteDatabase),
      },
    };
  }

  private countWrite(description) {
    if (this.writeCount++ === this.fault?.faultIndex) {
      this.interruptedWrite = description;
      if (this.fault.kind === 'kill') {
        this.fault.onKill();
      } else {
        this.phone.setState({ freeBytes: 0 });
      }
    }
    if (this.interruptedWrite && this.fault.kind === 'kill') {
      throw new Error('The process was killed');
    }
  }

  private wrapWrite(write) {
    return async (...parameters) => {
      this.countWrite(write.name);
      return write(...parameters);
    };
  }

  /** Each half of the content counts as a write, so a fault can tear the file. */
  private wrapContentWrite(fileSystem, write) {
    return async (path, bytes) => {
      const middleIndex = Math.floor(bytes.length / 2);
      await this.wrapWrite(write)(path, bytes.slice(0, middleIndex));
      await this.wrapWrite(fileSystem.appendFile)(
        path,
        bytes.slice(middleIndex),
      );
    };
  }

  private wrapConnection(connection) {
    return {
      ...connection,
      executeSql: async (sql, parameters) => {
        if (WRITE_STATEMENT_PATTERN.test(sql)) {
          this.countWrite(sql.slice(0, 40));
        }
        return connection.executeSql(sql, parameters);
      },
    };
  }
}
