import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CATEGORY_ICONS } from '../../components/categoryIcons';
import { ListCard } from '../../components/ListCard';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { useLayout } from '../../hooks/useLayout';
import { TemplateRow } from './components/TemplateRow';
import { styles } from './TemplatesScreen.styles';
import { useTemplates, type TemplateSection } from './useTemplates';

export function TemplatesScreen(): ReactElement {
  const { t } = useTranslation();
  const { isWide, isLargeText } = useLayout();
  const { sections, currency, limitLabel, addTemplate } = useTemplates();
  const listRef = useRef<FlashListRef<TemplateSection>>(null);
  useScrollToTop(listRef);

  return (
    <Screen
      title={t('templates.title')}
      isScrollable={false}
      headerActions={
        limitLabel !== null && (
          <AppText variant="small" color="textSecondary">
            {limitLabel}
          </AppText>
        )
      }
    >
      <FlashList
        ref={listRef}
        data={sections}
        numColumns={isWide && !isLargeText ? 2 : 1}
        keyExtractor={section => section.category}
        contentContainerStyle={styles.list}
        renderItem={({ item: { category, rows } }) => (
          <View style={styles.section}>
            <SectionLabel
              label={t(`common.categories.${category}`)}
              icon={CATEGORY_ICONS[category]}
            />
            <ListCard>
              {rows.map(({ template, isAdded }) => (
                <TemplateRow
                  key={template.id}
                  template={template}
                  currency={currency}
                  isAdded={isAdded}
                  onAdd={addTemplate}
                />
              ))}
            </ListCard>
          </View>
        )}
      />
    </Screen>
  );
}
