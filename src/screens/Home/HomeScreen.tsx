import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import type { Item } from '../../engine/records';
import { useLayout } from '../../hooks/useLayout';
import { AddButton } from './components/AddButton';
import { EmptyHome } from './components/EmptyHome';
import { HeldUsePrompt } from './components/HeldUsePrompt';
import { ItemMenu } from './components/ItemMenu';
import { ItemSections } from './components/ItemSections';
import { SavingsCard } from './components/SavingsCard';
import { CorruptionNotice } from './components/CorruptionNotice';
import { useHome } from './useHome';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isWide } = useLayout();
  const { hasItems, hasCorruptionNotice, heldUse, sections, figures } =
    useHome();
  const [menuItem, setMenuItem] = useState<Item | null>(null);

  const openItemForm = (): void => navigation.navigate('ItemForm', {});
  const hasFloatingButton = hasItems && !isWide;
  const corruptionNotice = hasCorruptionNotice && <CorruptionNotice />;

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
      {hasItems ? (
        <ItemSections
          sections={sections}
          header={
            <>
              {corruptionNotice}
              {heldUse && <HeldUsePrompt heldUse={heldUse} />}
              <SavingsCard {...figures} />
            </>
          }
          onOpenMenu={setMenuItem}
        />
      ) : (
        <>
          {corruptionNotice}
          <EmptyHome />
        </>
      )}
      <ItemMenu item={menuItem} onClose={() => setMenuItem(null)} />
    </Screen>
  );
}
