import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { BannerButton } from '../../../components/BannerButton';
import type { IconName } from '../../../components/Icon';
import { LiveRegion } from '../../../components/LiveRegion';
import type { Tone } from '../../../theme';
import type { BannerOutcome } from '../usePaywall';

const APPEARANCES: Record<BannerOutcome, { icon: IconName; tone: Tone }> = {
  restored: { icon: 'check-circle-outline', tone: 'success' },
  pending: { icon: 'timer-sand', tone: 'accent' },
  notFound: { icon: 'information-outline', tone: 'accent' },
  unavailable: { icon: 'store-off-outline', tone: 'warning' },
  unreachable: { icon: 'wifi-off', tone: 'warning' },
  refused: { icon: 'credit-card-off-outline', tone: 'error' },
  storageFailed: { icon: 'alert-circle-outline', tone: 'error' },
};

interface OutcomeBannerProps {
  readonly outcome: BannerOutcome;
  onRetry(): void;
}

export function OutcomeBanner({
  outcome,
  onRetry,
}: OutcomeBannerProps): ReactElement {
  const { t } = useTranslation();
  const message = t(`paywall.outcomes.${outcome}`);
  const canRetry = outcome === 'unreachable' || outcome === 'refused';
  return (
    <LiveRegion role="alert" announcement={message}>
      <Banner message={message} {...APPEARANCES[outcome]}>
        {canRetry && (
          <BannerButton label={t('common.tryAgain')} onPress={onRetry} />
        )}
      </Banner>
    </LiveRegion>
  );
}
