import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { CATEGORY_ICONS } from '../../../components/categoryIcons';
import { Icon } from '../../../components/Icon';
import { LockedBlock } from '../../../components/LockedBlock';
import { rankByUseCount } from '../../../engine/ranking';
import { summarizeCategories, type ItemSummary } from '../../../engine/summary';
import { useHasFeature } from '../../../hooks/useHasFeature';
import { ComplianceBar } from './ComplianceBar';

interface CategoryComplianceCardProps {
  readonly items: readonly ItemSummary[];
}

export function CategoryComplianceCard({
  items,
}: CategoryComplianceCardProps): ReactElement {
  const { t } = useTranslation();
  const isUnlocked = useHasFeature('categoryStats');
  const title = t('stats.byCategory.title');
  if (!isUnlocked) {
    return (
      <LockedBlock
        feature="categoryStats"
        title={title}
        description={t('stats.byCategory.locked')}
      />
    );
  }

  return (
    <Card title={title}>
      <View>
        {rankByUseCount(summarizeCategories(items)).map(summary => (
          <ComplianceBar
            key={summary.category}
            label={t(`common.categories.${summary.category}`)}
            leading={<Icon name={CATEGORY_ICONS[summary.category]} size="md" />}
            counts={summary}
          />
        ))}
      </View>
    </Card>
  );
}
