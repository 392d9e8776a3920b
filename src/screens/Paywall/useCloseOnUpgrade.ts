import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { compareTiers, type Tier } from '../../engine/tiers';
import { useNotice } from '../../hooks/useNotice';
import { useServices } from '../../hooks/useServices';

/**
 * Closes the screen when `tier` rises, whether by a purchase, a restore or the approval of
 * a pending purchase. Waits for focus, because `goBack` would close a page opened over it.
 */
export function useCloseOnUpgrade(tier: Tier): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const showNotice = useNotice();
  const { haptics } = useServices();
  const previousTier = useRef(tier);

  useEffect(() => {
    if (!isFocused) {
      return;
    }
    const isUpgrade = compareTiers(tier, previousTier.current) > 0;
    previousTier.current = tier;
    if (isUpgrade) {
      haptics.playEffect('success');
      showNotice({
        message: t('paywall.outcomes.purchased', {
          tier: t(`common.tiers.${tier}`),
        }),
      });
      navigation.goBack();
    }
  }, [tier, isFocused, haptics, navigation, showNotice, t]);
}
