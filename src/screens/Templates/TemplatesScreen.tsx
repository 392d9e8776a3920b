import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '../../components/Screen';
import { SELECTABLE_CATEGORIES } from '../../engine/records';
import type { TemplateCategory } from '../../engine/templates/templates';
import { useHasFeature } from '../../hooks/useHasFeature';
import { useLayout } from '../../hooks/useLayout';
import { ItemLimitLabel } from './components/ItemLimitLabel';
import { TemplateSection } from './components/TemplateSection';
import { styles } from './TemplatesScreen.styles';

export function TemplatesScreen(): ReactElement {
  const { t } = useTranslation();
  const { isWide, isLargeText } = useLayout();
  const isUnlimited = useHasFeature('unlimitedItems');
  const listRef = useRef<FlashListRef<TemplateCategory>>(null);
  useScrollToTop(listRef);

  return (
    <Screen
      title={t('templates.title')}
      isScrollable={false}
      headerActions={!isUnlimited && <ItemLimitLabel />}
    >
      <FlashList
        ref={listRef}
        data={SELECTABLE_CATEGORIES}
        numColumns={isWide && !isLargeText ? 2 : 1}
        keyExtractor={category => category}
        contentContainerStyle={styles.list}
        renderItem={({ item: category }) => (
          <View style={styles.section}>
            <TemplateSection category={category} />
          </View>
        )}
      />
    </Screen>
  );
}
