import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { LockedBlock } from '../../../components/LockedBlock';
import { rankByUseCount } from '../../../engine/ranking';
import type { ItemSummary } from '../../../engine/summary';
import { useDelayedValue } from '../../../hooks/useDelayedValue';
import { useHasFeature } from '../../../hooks/useHasFeature';
import { ItemBars } from './ItemBars';

/** Keeps History within reach however many items there are. */
const COLLAPSED_BAR_COUNT = 6;

interface ItemComplianceCardProps {
  readonly items: readonly ItemSummary[];
}

export function ItemComplianceCard({
  items,
}: ItemComplianceCardProps): ReactElement {
  const { t } = useTranslation();
  const rankedItems = useMemo(() => rankByUseCount(items), [items]);
  const [isExpanded, setIsExpanded] = useState(false);
  const maxBarCount = useDelayedValue(
    isExpanded ? Infinity : COLLAPSED_BAR_COUNT,
  );
  const isUnlocked = useHasFeature('itemStats');
  const title = t('stats.byItem.title');
  if (!isUnlocked) {
    return (
      <LockedBlock
        feature="itemStats"
        title={title}
        description={t('stats.byItem.locked')}
      />
    );
  }

  return (
    <Card title={title}>
      <ItemBars rankedItems={rankedItems} maxBarCount={maxBarCount} />
      {rankedItems.length > COLLAPSED_BAR_COUNT && (
        <Button
          label={
            isExpanded
              ? t('stats.byItem.showFewer')
              : t('stats.byItem.showAll', { count: rankedItems.length })
          }
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          variant="text"
          isCompact
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}
