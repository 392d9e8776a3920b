import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Emoji } from '../../../components/Emoji';
import { Touchable } from '../../../components/Touchable';
import { UseKindBadge } from '../../../components/UseKindBadge';
import type { HistoryEntry } from '../../../engine/history';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useFormatter } from '../../../hooks/useFormatter';
import { useLayout } from '../../../hooks/useLayout';
import { selectTodayStart } from '../../../store/selectors/monthSelectors';
import { tokens } from '../../../theme';
import { styles } from './HistoryRow.styles';

const DELETE_ACTION = 'delete';

/** The entry's fields are separate props, because they keep their identity when History changes. */
interface HistoryRowProps extends HistoryEntry {
  /** False puts the cost above the badge. */
  readonly isCostInline: boolean;
  readonly isDisabled: boolean;
  onDelete(entry: HistoryEntry): void;
}

function HistoryRowView({
  item,
  log,
  isFuture,
  isCostInline,
  isDisabled,
  onDelete,
}: HistoryRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime, formatMoney } = useFormatter();
  const { isLargeText } = useLayout();
  const todayStart = useAppSelector(selectTodayStart);

  const cost = formatMoney({ amount: log.actualCost, currency: item.currency });
  const date = formatDateTime(log.usedAt, todayStart);
  const warning = isFuture ? t('stats.history.future') : null;
  const outcomeStyle = isCostInline
    ? styles.inlineOutcome
    : styles.narrowOutcome;

  return (
    <Touchable
      aria-label={[
        item.name,
        t(`common.${log.kind}`),
        cost,
        date,
        warning,
        log.note,
      ]
        .filter(part => part !== null)
        .join(', ')}
      accessibilityHint={t('stats.history.rowHint')}
      accessibilityActions={[
        { name: DELETE_ACTION, label: t('common.delete') },
      ]}
      onAccessibilityAction={({ nativeEvent }) => {
        if (nativeEvent.actionName === DELETE_ACTION) {
          onDelete({ item, log, isFuture });
        }
      }}
      disabled={isDisabled}
      onPress={() =>
        navigation.navigate('EditLog', { itemId: item.id, logId: log.id })
      }
      style={styles.row}
    >
      <View style={styles.emoji}>
        <Emoji emoji={item.emoji} size={tokens.iconSize.lg} />
      </View>
      <View style={styles.body}>
        <View
          style={isLargeText ? styles.stackedSummary : styles.inlineSummary}
        >
          <View style={!isLargeText && styles.fill}>
            <AppText variant="bodyStrong">{item.name}</AppText>
            <AppText variant="small" color="textSecondary">
              {date}
            </AppText>
          </View>
          <View style={isLargeText ? styles.stackedOutcome : outcomeStyle}>
            <UseKindBadge kind={log.kind} />
            <View style={styles.cost}>
              <AppText variant="bodyStrong" isTabular>
                {cost}
              </AppText>
            </View>
          </View>
        </View>
        {warning !== null && (
          <AppText variant="smallStrong" color="warning">
            {warning}
          </AppText>
        )}
        {log.note !== null && (
          <AppText variant="small" color="textSecondary" style={styles.note}>
            {log.note}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

export const HistoryRow = memo(HistoryRowView);
