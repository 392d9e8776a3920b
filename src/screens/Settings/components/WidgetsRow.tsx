import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { useHasFeature } from '../../../hooks/useHasFeature';
import { LockedRow } from './LockedRow';

export function WidgetsRow(): ReactElement {
  const { t } = useTranslation();
  const isUnlocked = useHasFeature('widgets');
  const rowProps = {
    icon: 'widgets-outline',
    title: t('settings.widgets.title'),
  } as const;
  return isUnlocked ? (
    <ListRow {...rowProps} subtitle={t('settings.widgets.unlocked')} />
  ) : (
    <LockedRow
      {...rowProps}
      feature="widgets"
      subtitle={t('settings.widgets.locked')}
    />
  );
}
