import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { BannerButton } from '../../../components/BannerButton';
import { BreakWarning } from '../../../components/breakWarning/BreakWarning';
import { WarningButtons } from '../../../components/breakWarning/WarningButtons';
import { Sheet } from '../../../components/Sheet';
import type { WatchTap } from '../../../engine/watch/messages';
import { useCommand } from '../../../hooks/useCommand';
import { useForecast } from '../../../hooks/useForecast';
import { useFormatter } from '../../../hooks/useFormatter';
import { useIsForeground } from '../../../hooks/useIsForeground';
import { useLoggedFeedback } from '../../../hooks/useLoggedFeedback';
import {
  confirmHeldUse,
  discardHeldUse,
} from '../../../store/commands/watchCommands';

interface HeldUsePromptProps {
  readonly heldUse: WatchTap;
}

/**
 * Gives the warning that the watch did not. It opens only on Home, so that it interrupts
 * no form, and closing it without an answer leaves the use held behind a banner.
 */
export function HeldUsePrompt({
  heldUse,
}: HeldUsePromptProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const runCommand = useCommand();
  const showLoggedFeedback = useLoggedFeedback();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const [isPostponed, setIsPostponed] = useState(false);
  const forecast = useForecast(heldUse.itemId, heldUse.tappedAt);
  if (forecast === null) {
    return null;
  }

  const { item } = forecast.itemState;
  const title = t('useItem.warning.earlierTitle', { name: item.name });
  // An answer closes the sheet too, so that a double tap cannot answer the next held use.
  const closeSheet = (): void => setIsPostponed(true);
  const confirmUse = (): void => {
    if (runCommand(confirmHeldUse(heldUse)).ok) {
      showLoggedFeedback(item, heldUse.id);
      closeSheet();
    }
  };
  const discardUse = (): void => {
    if (runCommand(discardHeldUse(heldUse)).ok) {
      closeSheet();
    }
  };

  return (
    <>
      <Banner
        icon="watch"
        message={t('useItem.held.banner', { name: item.name })}
      >
        <BannerButton
          label={t('useItem.held.review')}
          onPress={() => setIsPostponed(false)}
        />
      </Banner>
      <Sheet
        isOpen={isFocused && isForeground && !isPostponed}
        title={title}
        isTitleHidden
        footer={<WarningButtons onWait={discardUse} onUseAnyway={confirmUse} />}
        onClose={closeSheet}
      >
        <BreakWarning title={title} forecast={forecast} />
        <Banner
          icon="watch"
          tone="accent"
          message={t('useItem.held.origin', {
            time: formatDateTime(heldUse.tappedAt, forecast.now),
          })}
        />
      </Sheet>
    </>
  );
}
