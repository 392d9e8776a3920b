import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';

export function EmptyStats(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="chart-box-outline"
      title={t('stats.empty.title')}
      message={t('stats.empty.message')}
    >
      <Button
        label={t('stats.empty.action')}
        variant="tonal"
        onPress={() => navigation.navigate('Tabs', { screen: 'Home' })}
      />
    </EmptyState>
  );
}
