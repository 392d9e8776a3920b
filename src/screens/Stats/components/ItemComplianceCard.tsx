import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Emoji } from '../../../components/Emoji';
import { LockedBlock } from '../../../components/LockedBlock';
import { rankByUseCount } from '../../../engine/ranking';
import type { ItemSummary } from '../../../engine/summary';
import { useHasFeature } from '../../../hooks/useHasFeature';
import { tokens } from '../../../theme';
import { ComplianceBar } from './ComplianceBar';

/** Keeps History within reach however many items there are. */
const COLLAPSED_BAR_COUNT = 6;

interface ItemComplianceCardProps {
  readonly items: readonly ItemSummary[];
}

export function ItemComplianceCard({
  items,
}: ItemComplianceCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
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

  const rankedItems = rankByUseCount(items);
  const shownItems = isExpanded
    ? rankedItems
    : rankedItems.slice(0, COLLAPSED_BAR_COUNT);
  return (
    <Card title={title}>
      <View>
        {shownItems.map(summary => {
          const { id, name, emoji } = summary.state.item;
          return (
            <ComplianceBar
              key={id}
              label={name}
              leading={<Emoji emoji={emoji} size={tokens.iconSize.sm} />}
              counts={summary}
              onPress={() => navigation.navigate('ItemDetails', { itemId: id })}
            />
          );
        })}
      </View>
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
