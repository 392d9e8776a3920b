import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import type { Item } from '../../engine/records';
import { useLayout } from '../../hooks/useLayout';
import { AddButton } from './components/AddButton';
import { HomeContent } from './components/HomeContent';
import { ItemMenu } from './components/ItemMenu';
import { useHome } from './useHome';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isWide } = useLayout();
  const home = useHome();
  const { hasItems } = home;
  const [menuItem, setMenuItem] = useState<Item | null>(null);

  const openItemForm = (): void => navigation.navigate('ItemForm', {});
  const hasFloatingButton = hasItems && !isWide;

  return (
    <Screen
      title={t('common.appName')}
      isScrollable={!hasItems}
      headerActions={
        hasItems &&
        isWide && (
          <Button
            label={t('home.addItem')}
            icon="plus"
            onPress={openItemForm}
          />
        )
      }
      floatingAction={hasFloatingButton && <AddButton onPress={openItemForm} />}
    >
      <HomeContent home={home} onOpenMenu={setMenuItem} />
      <ItemMenu item={menuItem} onClose={() => setMenuItem(null)} />
    </Screen>
  );
}
