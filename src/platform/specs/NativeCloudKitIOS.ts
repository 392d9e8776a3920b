import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export type CloudKitRecord = {
  key: string;
  updatedAt: number;
  deleted: boolean;
  payload: string;
};

export type CloudKitVersionedRecord = {
  record: CloudKitRecord;
  /** Opaque metadata that identifies one server version. Absent for a new record. */
  systemFields?: string;
};

export type CloudKitSaveFailure = {
  key: string;
  code: string;
  message: string;
  retryAfterSeconds?: number;
  /** Present when `code` is `serverRecordChanged`. */
  serverVersion?: CloudKitVersionedRecord;
};

type CloudKitChanges = {
  records: CloudKitRecord[];
  changeToken: string;
  moreComing: boolean;
};

/**
 * One custom zone of the private database. Rejects with the name of a `CKError.Code` as the
 * code, and the server's retry delay in `userInfo.retryAfterSeconds`.
 */
export interface Spec extends TurboModule {
  getAccountStatus(): Promise<
    | 'available'
    | 'noAccount'
    | 'restricted'
    | 'temporarilyUnavailable'
    | 'couldNotDetermine'
  >;
  getUserRecordName(): Promise<string>;
  /** Idempotent. */
  createZone(): Promise<void>;
  fetchChanges(changeToken: string | null): Promise<CloudKitChanges>;
  /** Saves each record whose `systemFields` match the server's. Returns the others. */
  saveRecords(
    records: ReadonlyArray<CloudKitVersionedRecord>,
  ): Promise<CloudKitSaveFailure[]>;
}

export default TurboModuleRegistry.get<Spec>('NativeCloudKitIOS');
