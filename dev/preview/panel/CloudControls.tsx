import type { ReactElement } from 'react';
import type { SyncErrorCode } from '../../../src/services/SyncStore';
import { DEFAULT_ACCOUNT_ID } from '../../fakes/FakeCloud';
import type { FakeSyncStore } from '../../fakes/FakeSyncStore';
import { useFakeState } from '../useFakeState';
import type { Options } from './ChoiceProps';
import { LATENCY_OPTIONS } from './latencyOptions';
import { Segments } from './Segments';
import { Select } from './Select';

interface CloudControlsProps {
  readonly syncStore: FakeSyncStore;
}

const FAILURES: Options<SyncErrorCode | null> = [
  [null, 'Working'],
  ['offline', 'Offline'],
  ['signedOut', 'Signed out'],
  ['consentRequired', 'Access not allowed'],
  ['quotaExceeded', 'Storage full'],
  ['rateLimited', 'Too many requests'],
  ['unavailable', 'Not on this device'],
  ['failed', 'Unknown error'],
];

const ACCOUNTS: Options<string> = [
  [DEFAULT_ACCOUNT_ID, 'Own'],
  ['account-2', 'Another'],
];

export function CloudControls({ syncStore }: CloudControlsProps): ReactElement {
  const { accountId, failureCode, latencyMs } = useFakeState(syncStore);
  const { accounts } = useFakeState(syncStore.cloud);
  const recordCount = accounts[accountId]?.changes.size ?? 0;
  return (
    <section aria-label="Cloud">
      <h2>
        Cloud <span>Records: {recordCount.toLocaleString()}</span>
      </h2>
      <Select
        label="Status"
        options={FAILURES}
        value={failureCode}
        onSelect={selected => syncStore.setFailure(selected)}
      />
      <Segments
        label="Speed"
        options={LATENCY_OPTIONS}
        value={latencyMs}
        onSelect={selected => syncStore.setLatency(selected)}
      />
      <Segments
        label="Account"
        options={ACCOUNTS}
        value={accountId}
        onSelect={selected => syncStore.setAccountId(selected)}
      />
    </section>
  );
}
