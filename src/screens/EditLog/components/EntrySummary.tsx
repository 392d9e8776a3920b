import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListRow } from '../../../components/ListRow';
import { UseKindBadge } from '../../../components/UseKindBadge';
import type { HistoryEntry } from '../../../engine/history';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useFormatter } from '../../../hooks/useFormatter';
import { selectTodayStart } from '../../../store/selectors/monthSelectors';
import { useStyles } from './EntrySummary.styles';

interface EntrySummaryProps {
  readonly entry: HistoryEntry;
}

export function EntrySummary({
  entry: { item, log },
}: EntrySummaryProps): ReactElement {
  const styles = useStyles();
  const { formatDateTime } = useFormatter();
  const todayStart = useAppSelector(selectTodayStart);
  return (
    <View style={styles.summary}>
      <ListRow
        accessible
        title={item.name}
        subtitle={formatDateTime(log.usedAt, todayStart)}
        emoji={item.emoji}
        trailing={<UseKindBadge kind={log.kind} />}
      />
    </View>
  );
}
