import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView } from 'react-native';
import { Columns } from '../../components/Columns';
import { Screen } from '../../components/Screen';
import { useLayout } from '../../hooks/useLayout';
import { AboutSection } from './components/AboutSection';
import { DataSection } from './components/DataSection';
import { GeneralSection } from './components/GeneralSection';
import { RemindersSection } from './components/RemindersSection';
import { SubscriptionSection } from './components/SubscriptionSection';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { isWide, isLargeText } = useLayout();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  return (
    <Screen title={t('common.tabs.Settings')} scrollRef={scrollRef}>
      <Columns
        isSideBySide={isWide && !isLargeText}
        first={
          <>
            <RemindersSection />
            <SubscriptionSection />
            <GeneralSection />
          </>
        }
        second={
          <>
            <DataSection />
            <AboutSection />
          </>
        }
      />
    </Screen>
  );
}
