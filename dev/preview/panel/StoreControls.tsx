import type { ReactElement } from 'react';
import type { BillingMode, FakeBilling } from '../../fakes/FakeBilling';
import { useFakeState } from '../useFakeState';
import type { Options } from './ChoiceProps';
import { LATENCY_OPTIONS } from './latencyOptions';
import { Segments } from './Segments';
import { Select } from './Select';

interface StoreControlsProps {
  readonly billing: FakeBilling;
}

const MODES: Options<BillingMode> = [
  ['normal', 'Working'],
  ['pending', 'Purchases need approval'],
  ['cancelled', 'Purchases are cancelled'],
  ['refused', 'Purchases are refused'],
  ['unreachable', 'Unreachable'],
  ['unavailable', 'Not on this device'],
];

export function StoreControls({ billing }: StoreControlsProps): ReactElement {
  const { mode, latencyMs, pendingTier } = useFakeState(billing);
  const tier = billing.getTier();
  return (
    <section aria-label="Store">
      <h2>Store</h2>
      <Segments
        label="Tier"
        options={[
          ['free', 'Free'],
          ['plus', 'Plus'],
          ['pro', 'Pro'],
        ]}
        value={tier}
        onSelect={selected => billing.setTier(selected)}
      />
      <Select
        label="Status"
        options={MODES}
        value={mode}
        onSelect={selected => billing.setMode(selected)}
      />
      <Segments
        label="Speed"
        options={LATENCY_OPTIONS}
        value={latencyMs}
        onSelect={selected => billing.setLatency(selected)}
      />
      <div className="control">
        <span>Subscription</span>
        <div className="actions">
          <button
            disabled={pendingTier === null}
            onClick={() => billing.approvePendingPurchase()}
          >
            Approve
          </button>
          <button
            disabled={tier === 'free'}
            onClick={() => billing.expireSubscription()}
          >
            Expire
          </button>
        </div>
      </div>
    </section>
  );
}
