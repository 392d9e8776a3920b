import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import type { Timestamp } from '../../../engine/records';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useFormatter } from '../../../hooks/useFormatter';
import { selectTodayStart } from '../../../store/selectors/monthSelectors';
import { styles } from './ItemRowText.styles';
import type { RowLayout } from './useRowLayout';

interface ItemRowTextProps {
  readonly name: string;
  readonly terms: string;
  readonly endsAt: Timestamp | null;
  readonly remainingMs: number;
  readonly layout: RowLayout;
}

export function ItemRowText({
  name,
  terms,
  endsAt,
  remainingMs,
  layout,
}: ItemRowTextProps): ReactElement {
  const { t } = useTranslation();
  const { formatEndLabel, formatTimeLeft } = useFormatter();
  const todayStart = useAppSelector(selectTodayStart);
  const isCooling = endsAt !== null && remainingMs > 0;

  const nameText = (
    <AppText variant="bodyStrong" style={styles.wrappingText}>
      {name}
    </AppText>
  );
  const termsText = (
    <AppText
      variant="small"
      color="textSecondary"
      isTabular
      style={styles.wrappingText}
    >
      {terms}
    </AppText>
  );
  const status = isCooling ? (
    <AppText
      variant="bodyStrong"
      color="accent"
      isTabular
      style={styles.timeLeft}
    >
      {formatTimeLeft(remainingMs)}
    </AppText>
  ) : (
    <Badge
      tone="success"
      icon="check"
      label={t('common.ready')}
      isSmall={layout !== 'regular'}
    />
  );
  const endLabel = isCooling && (
    <AppText variant="caption" color="textSecondary" isTabular>
      {formatEndLabel(endsAt, todayStart)}
    </AppText>
  );

  switch (layout) {
    case 'regular':
    case 'compact':
      return (
        <View style={[styles.fill, styles.line]}>
          <View style={[styles.fill, styles.startColumn]}>
            {nameText}
            {termsText}
          </View>
          <View style={styles.endColumn}>
            {status}
            {endLabel}
          </View>
        </View>
      );
    case 'narrow':
      return (
        <View style={[styles.fill, styles.startColumn]}>
          <View style={styles.line}>
            {nameText}
            {status}
          </View>
          {termsText}
        </View>
      );
    case 'stacked':
      return (
        <View style={[styles.startColumn, styles.spaced]}>
          {nameText}
          {termsText}
          {status}
          {endLabel}
        </View>
      );
  }
}
