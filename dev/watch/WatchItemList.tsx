import type { ReactElement } from 'react';
import type { WatchRow } from './core/watchState';
import { RingGauge } from './RingGauge';
import { StatusIcon } from './StatusIcon';

interface WatchItemListProps {
  readonly rows: readonly WatchRow[];
  onSelect(itemId: string): void;
}

const DELIVERY_BADGES = {
  pending: { icon: 'phone', label: 'saved on watch' },
  refused: { icon: 'alert', label: 'update Bide on your phone' },
} as const;

function getRowLabel({ item, countdown, delivery }: WatchRow): string {
  const label = `${item.name}, ${countdown ? `${countdown.spokenText} left` : 'Ready'}`;
  return delivery === 'delivered'
    ? label
    : `${label}, ${DELIVERY_BADGES[delivery].label}`;
}

export function WatchItemList({
  rows,
  onSelect,
}: WatchItemListProps): ReactElement {
  function renderRow(row: WatchRow): ReactElement {
    const { item, countdown, delivery } = row;
    return (
      <button
        key={item.id}
        aria-label={getRowLabel(row)}
        onClick={() => onSelect(item.id)}
      >
        <RingGauge fraction={countdown?.gaugeFraction ?? null}>
          {item.emoji}
        </RingGauge>
        <span className="watch-row-text">
          <strong>{item.name}</strong>
          {countdown ? (
            <span>{countdown.shortText} left</span>
          ) : (
            <span className="watch-ready">✓ Ready</span>
          )}
        </span>
        {delivery !== 'delivered' && (
          <StatusIcon name={DELIVERY_BADGES[delivery].icon} />
        )}
      </button>
    );
  }

  return (
    <div className="watch-list">
      <h3>Bide</h3>
      {rows.map(renderRow)}
    </div>
  );
}
