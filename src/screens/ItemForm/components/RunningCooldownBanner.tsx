import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { isCooling } from '../../../engine/countdown';
import type { ItemState } from '../../../engine/replay';
import { MS_PER_SECOND } from '../../../engine/timeUnits';
import { useCountdown } from '../../../hooks/useCountdown';
import { useFormatter } from '../../../hooks/useFormatter';
import { useServices } from '../../../hooks/useServices';

interface RunningCooldownBannerProps {
  readonly itemState: ItemState;
  readonly newSeconds: number;
}

/** Describes what saving `newSeconds` does to the running cooldown, if it does anything. */
export function RunningCooldownBanner({
  itemState,
  newSeconds,
}: RunningCooldownBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatEndPhrase, formatSpokenTimeLeft } = useFormatter();
  const now = useServices().clock.now();
  const { lastUsedAt, cooldownSeconds } = itemState;
  const isAffected =
    lastUsedAt !== null &&
    isCooling(itemState, now) &&
    newSeconds !== cooldownSeconds;
  const newEndsAt = isAffected ? lastUsedAt + newSeconds * MS_PER_SECOND : null;
  const remainingMs = useCountdown(newEndsAt);

  if (newEndsAt === null) {
    return null;
  }
  if (remainingMs === 0) {
    return (
      <Banner
        tone="success"
        icon="check-circle"
        message={t('itemForm.runningCooldown.ends')}
      />
    );
  }
  return (
    <Banner
      tone="accent"
      icon="snowflake"
      message={t('itemForm.runningCooldown.moves', {
        timeLeft: formatSpokenTimeLeft(remainingMs),
        end: formatEndPhrase(newEndsAt, now),
      })}
    />
  );
}
