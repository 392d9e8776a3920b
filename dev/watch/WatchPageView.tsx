import type { ReactElement } from 'react';
import type { ButtonAction, WatchPage } from './getWatchPage';
import { RingGauge } from './RingGauge';
import { StatusIcon } from './StatusIcon';

interface WatchPageViewProps {
  readonly page: WatchPage;
  onPress(action: ButtonAction): void;
}

export function WatchPageView({
  page,
  onPress,
}: WatchPageViewProps): ReactElement {
  const { graphic, title, body, warning, buttons = [] } = page;
  return (
    <div className="watch-page">
      {typeof graphic === 'string' && <StatusIcon name={graphic} />}
      {typeof graphic === 'object' && (
        <RingGauge fraction={graphic.gaugeFraction}>{graphic.emoji}</RingGauge>
      )}
      <h3>{title}</h3>
      {body && <p>{body}</p>}
      {warning && <p className="watch-warning">{warning}</p>}
      {buttons.map(({ label, action, isPrimary }) => (
        <button
          key={label}
          className={isPrimary ? 'watch-primary' : undefined}
          onClick={() => onPress(action)}
        >
          {label}
        </button>
      ))}
    </div>
  );
}
