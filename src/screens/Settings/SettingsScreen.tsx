import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import { Screen } from '../../components/Screen';
import { useLayout } from '../../hooks/useLayout';
import { AboutSection } from './components/AboutSection';
import { DataSection } from './components/DataSection';
import { GeneralSection } from './components/GeneralSection';
import { RemindersSection } from './components/RemindersSection';
import { SubscriptionSection } from './components/SubscriptionSection';
import { styles } from './SettingsScreen.styles';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { isWide, isLargeText } = useLayout();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  const hasColumns = isWide && !isLargeText;
  const groupStyle = [styles.group, hasColumns && styles.column];

  // The tree is the same at every width, so that a resize keeps an open sheet.
  return (
    <Screen
      title={t('common.tabs.Settings')}
      scrollRef={scrollRef}
      contentStyle={hasColumns && styles.columns}
    >
      <View style={groupStyle}>
        <RemindersSection />
        <SubscriptionSection />
        <GeneralSection />
      </View>
      <View style={groupStyle}>
        <DataSection />
        <AboutSection />
      </View>
    </Screen>
  );
}
