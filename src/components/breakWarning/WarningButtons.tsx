import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';

interface WarningButtonsProps {
  onWait(): void;
  onUseAnyway(): void;
}

export function WarningButtons({
  onWait,
  onUseAnyway,
}: WarningButtonsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Button label={t('useItem.warning.wait')} onPress={onWait} />
      <Button
        label={t('useItem.warning.useAnyway')}
        variant="neutral"
        onPress={onUseAnyway}
      />
    </>
  );
}
