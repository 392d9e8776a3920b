import type { CloudRecord } from '../../engine/cloudRecord';
import { isNewerVersion } from '../../engine/cloudRecord';
import { SyncError } from '../../services/SyncStore';
import type {
  CloudKitSaveFailure,
  CloudKitVersionedRecord,
  Spec,
} from '../specs/NativeCloudKitIOS';
import { createSyncError } from './cloudKitErrors';
import { readNativeFailure } from '../nativeFailure';

const MAX_SAVE_ATTEMPTS = 5;

/**
 * Saves every record as new, so no server metadata is cached on the device. An existing record
 * returns as a conflict, and is overwritten only if it is older and has not changed again.
 */
export async function pushCloudKitRecords(
  nativeModule: Spec,
  records: readonly CloudRecord[],
): Promise<void> {
  let pending: CloudKitVersionedRecord[] = records.map(record => ({ record }));
  for (let attemptCount = 0; pending.length > 0; attemptCount++) {
    if (attemptCount === MAX_SAVE_ATTEMPTS) {
      throw new SyncError(
        'failed',
        `${pending.length} records still conflict after ${attemptCount} attempts`,
      );
    }
    const failures = await saveInBatches(nativeModule, pending);
    const failureByKey = new Map(failures.map(entry => [entry.key, entry]));
    pending = pending.flatMap(({ record }) => {
      const failure = failureByKey.get(record.key);
      return failure ? planRetry(record, failure) : [];
    });
  }
}

/** Halves a batch that exceeds the server's request limit. */
async function saveInBatches(
  nativeModule: Spec,
  batch: readonly CloudKitVersionedRecord[],
): Promise<CloudKitSaveFailure[]> {
  try {
    return await nativeModule.saveRecords(batch);
  } catch (error) {
    if (readNativeFailure(error).code !== 'limitExceeded' || batch.length < 2) {
      throw error;
    }
    const middleIndex = Math.ceil(batch.length / 2);
    return [
      ...(await saveInBatches(nativeModule, batch.slice(0, middleIndex))),
      ...(await saveInBatches(nativeModule, batch.slice(middleIndex))),
    ];
  }
}

/** Returns nothing if the server's version wins. Throws if `failure` is not a conflict. */
function planRetry(
  record: CloudRecord,
  failure: CloudKitSaveFailure,
): CloudKitVersionedRecord[] {
  if (failure.code === 'unknownItem') {
    return [{ record }];
  }
  const { serverVersion } = failure;
  if (!serverVersion) {
    throw createSyncError(failure);
  }
  return isNewerVersion(record, serverVersion.record)
    ? [{ record, systemFields: serverVersion.systemFields }]
    : [];
}
