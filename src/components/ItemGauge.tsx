import type { ReactElement, ReactNode } from 'react';
import { getGaugeFraction } from '../engine/countdown';
import { Emoji } from './Emoji';
import { Gauge } from './Gauge';

const EMOJI_TO_SIZE_RATIO = 0.42;
const CAPTIONED_EMOJI_TO_SIZE_RATIO = 0.24;

interface ItemGaugeProps {
  readonly emoji: string;
  /** From `useCountdown`. 0 draws the Ready ring. */
  readonly remainingMs: number;
  readonly cooldownSeconds: number;
  readonly size: number;
  /** From `useGaugeLabel`. Omit it inside a control that has that label. */
  readonly accessibilityLabel?: string;
  /** A caption under the emoji, inside the ring. */
  readonly children?: ReactNode;
}

export function ItemGauge({
  emoji,
  remainingMs,
  cooldownSeconds,
  size,
  accessibilityLabel,
  children,
}: ItemGaugeProps): ReactElement {
  // `remainingMs` is the end time on a clock whose origin is now.
  const fraction = getGaugeFraction(
    { cooldownEndsAt: remainingMs, cooldownSeconds },
    0,
  );
  const emojiRatio = children
    ? CAPTIONED_EMOJI_TO_SIZE_RATIO
    : EMOJI_TO_SIZE_RATIO;
  return (
    <Gauge
      fraction={fraction}
      size={size}
      trackColor={remainingMs > 0 ? 'track' : 'successTrack'}
      accessibilityLabel={accessibilityLabel}
    >
      <Emoji emoji={emoji} size={size * emojiRatio} />
      {children}
    </Gauge>
  );
}
