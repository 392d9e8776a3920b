import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyCard } from '../../../components/EmptyCard';
import { ListCell } from '../../../components/ListCell';
import { LockedBlock } from '../../../components/LockedBlock';
import { SectionLabel } from '../../../components/SectionLabel';
import type { MonthIndex } from '../../../engine/calendar';
import type { CreditList } from '../../../engine/creditList';
import { useFormatter } from '../../../hooks/useFormatter';
import { useIsFirstFrame } from '../../../hooks/useIsFirstFrame';
import { CreditRow, type CreditRowProps } from './CreditRow';
import { styles } from './CreditSections.styles';

const SECTIONS = ['earned', 'upcoming'] as const;

interface CreditSectionsProps {
  readonly month: MonthIndex;
  /** Null if the tier locks the month. */
  readonly credits: CreditList | null;
  /** Scrolls with the list, above its heading. */
  readonly header: ReactNode;
}

function buildRows(credits: CreditList): CreditRowProps[] {
  return SECTIONS.flatMap(section =>
    credits[section].map((entry, index, entries) => ({
      entry,
      section,
      index,
      sectionLength: entries.length,
    })),
  );
}

function renderRow({
  item: row,
}: ListRenderItemInfo<CreditRowProps>): ReactElement {
  return <CreditRow {...row} />;
}

function getRowKey({ entry }: CreditRowProps): string {
  return entry.credit.id;
}

export function CreditSections({
  month,
  credits,
  header,
}: CreditSectionsProps): ReactElement {
  const { t } = useTranslation();
  const { formatCount, formatMonth } = useFormatter();
  const rows = useMemo(() => credits && buildRows(credits), [credits]);
  const isFirstFrame = useIsFirstFrame();
  const title = t('savings.earned.title');

  return (
    <FlashList
      data={isFirstFrame ? null : rows}
      CellRendererComponent={ListCell}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {credits === null ? (
            <LockedBlock
              feature="fullHistory"
              title={title}
              description={t('savings.earned.locked')}
            />
          ) : (
            <SectionLabel
              label={title}
              icon="check-circle"
              iconColor="success"
              detail={formatCount(credits.earned.length)}
            />
          )}
          {credits?.earned.length === 0 && (
            <EmptyCard
              message={t('savings.earned.none', { month: formatMonth(month) })}
            />
          )}
        </View>
      }
    />
  );
}
