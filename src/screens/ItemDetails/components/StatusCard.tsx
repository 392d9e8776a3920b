import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { ItemGauge } from '../../../components/ItemGauge';
import type { ItemState } from '../../../engine/replay';
import { MS_PER_HOUR, MS_PER_SECOND } from '../../../engine/timeUnits';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useCountdown } from '../../../hooks/useCountdown';
import { useFormatter } from '../../../hooks/useFormatter';
import { useGaugeLabel } from '../../../hooks/useGaugeLabel';
import { useLayout } from '../../../hooks/useLayout';
import { useTermsLabel } from '../../../hooks/useTermsLabel';
import { useTextFit } from '../../../hooks/useTextFit';
import { selectTodayStart } from '../../../store/selectors/monthSelectors';
import { GAUGE_SIZE, HEADLINE_CELL, styles } from './StatusCard.styles';

/** `59m 59s`. Sizing for it keeps the text from changing size as it ticks. */
const WIDEST_COUNTDOWN_MS = MS_PER_HOUR - MS_PER_SECOND;

interface StatusCardProps {
  readonly itemState: ItemState;
}

function StatusCardView({ itemState }: StatusCardProps): ReactElement {
  const { item, cooldownEndsAt, cooldownSeconds, costPerUse } = itemState;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { isLargeText } = useLayout();
  const canFitText = useTextFit();
  const todayStart = useAppSelector(selectTodayStart);
  const remainingMs = useCountdown(cooldownEndsAt);
  const terms = useTermsLabel(
    { amount: costPerUse, currency: item.currency },
    cooldownSeconds,
  );
  const gaugeLabel = useGaugeLabel(item.name, remainingMs);

  function formatCountdown(durationMs: number): string {
    return t('itemDetails.timeLeft', {
      timeLeft: formatter.formatTimeLeft(durationMs),
    });
  }

  const isCooling = remainingMs > 0;
  const readyText = t(
    cooldownEndsAt === null ? 'itemDetails.notUsed' : 'itemDetails.waitedOut',
  );
  const hasRoom = canFitText(
    [formatCountdown(WIDEST_COUNTDOWN_MS)],
    'headline',
    HEADLINE_CELL,
  );
  const detailProps = { variant: 'small', color: 'textSecondary' } as const;

  return (
    <Card style={isLargeText ? styles.stackedCard : styles.inlineCard}>
      <ItemGauge
        emoji={item.emoji}
        remainingMs={remainingMs}
        cooldownSeconds={cooldownSeconds}
        size={GAUGE_SIZE}
        accessibilityLabel={gaugeLabel}
      />
      <View style={[styles.text, !isLargeText && styles.inlineText]}>
        <View style={styles.badge}>
          {isCooling ? (
            <Badge
              label={t('common.cooling')}
              tone="accent"
              icon="snowflake"
              isSmall
            />
          ) : (
            <Badge
              label={t('common.ready')}
              tone="success"
              icon="check"
              isSmall
            />
          )}
        </View>
        {/* The gauge's label gives the time left, without the seconds. */}
        <AppText
          aria-hidden={isCooling}
          variant={hasRoom ? 'headline' : 'title'}
          isTabular
        >
          {isCooling ? formatCountdown(remainingMs) : readyText}
        </AppText>
        {cooldownEndsAt !== null && (
          <AppText {...detailProps}>
            {t(isCooling ? 'itemDetails.until' : 'itemDetails.since', {
              time: formatter.formatEndPhrase(cooldownEndsAt, todayStart),
            })}
          </AppText>
        )}
        <AppText {...detailProps}>{terms}</AppText>
      </View>
    </Card>
  );
}

export const StatusCard = memo(StatusCardView);
