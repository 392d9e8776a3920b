import type { ReactElement } from 'react';
import { RingGauge } from '../watch/RingGauge';
import type { WidgetCountdowns } from './resolveWidgetState';

export type WidgetFamily = 'small' | 'medium' | 'lockScreen';

interface CoolingContentProps {
  readonly family: WidgetFamily;
  readonly countdowns: WidgetCountdowns;
}

export function CoolingContent({
  family,
  countdowns,
}: CoolingContentProps): ReactElement {
  const [soonest] = countdowns;
  switch (family) {
    case 'small':
      return (
        <span className="widget-next">
          <RingGauge fraction={soonest.gaugeFraction}>
            {soonest.item.emoji}
          </RingGauge>
          <strong>{soonest.shortText}</strong>
          <small>until {soonest.item.name}</small>
        </span>
      );
    case 'medium':
      return (
        <>
          {countdowns.map(({ item, gaugeFraction, shortText }) => (
            <span key={item.id} className="widget-column">
              <RingGauge fraction={gaugeFraction}>{item.emoji}</RingGauge>
              <strong>{shortText}</strong>
              <small>{item.name}</small>
            </span>
          ))}
        </>
      );
    case 'lockScreen':
      return (
        <span className="widget-row">
          <RingGauge fraction={soonest.gaugeFraction}>
            {soonest.shortText}
          </RingGauge>
          <strong>{soonest.item.name}</strong>
          <small>Ready in {soonest.shortText}</small>
        </span>
      );
  }
}
