import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import type { RootScreenProps } from '../../navigation/types';
import { OutcomeBanner } from './components/OutcomeBanner';
import { PaywallHero } from './components/PaywallHero';
import { PlanList } from './components/PlanList';
import { RenewalTerms } from './components/RenewalTerms';
import { styles } from './PaywallScreen.styles';
import { usePaywall } from './usePaywall';

export function PaywallScreen({
  route,
}: RootScreenProps<'Paywall'>): ReactElement {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const {
    currentTier,
    scheduledTier,
    productQuery,
    activeCall,
    lastResult,
    startCall,
  } = usePaywall();
  const feature = route.params?.feature;
  const { status, loadProducts } = productQuery;
  const hasLoadFailed = status !== 'loading' && status !== 'loaded';

  function scrollToBanner({ nativeEvent }: LayoutChangeEvent): void {
    const { y } = nativeEvent.layout;
    scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }

  return (
    <Screen
      leading="close"
      scrollRef={scrollRef}
      contentStyle={styles.content}
      headerActions={
        <Button
          label={t('paywall.restore')}
          variant="text"
          isCompact
          isBusy={activeCall === 'restore'}
          isDisabled={activeCall !== null && activeCall !== 'restore'}
          onPress={() => startCall('restore')}
        />
      }
    >
      <PaywallHero
        feature={feature}
        currentTier={currentTier}
        isCompact={hasLoadFailed || lastResult !== null}
      />
      {lastResult !== null && lastResult.outcome !== status && (
        <View onLayout={scrollToBanner}>
          <OutcomeBanner
            outcome={lastResult.outcome}
            onRetry={() => startCall(lastResult.call)}
          />
        </View>
      )}
      {hasLoadFailed && (
        <OutcomeBanner outcome={status} onRetry={loadProducts} />
      )}
      <PlanList
        feature={feature}
        currentTier={currentTier}
        scheduledTier={scheduledTier}
        productQuery={productQuery}
        activeCall={activeCall}
        onBuy={startCall}
      />
      <RenewalTerms />
    </Screen>
  );
}
