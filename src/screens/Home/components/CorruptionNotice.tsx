import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { BannerButton } from '../../../components/BannerButton';
import { useCommand } from '../../../hooks/useCommand';
import { dismissCorruptionNotice } from '../../../store/commands/dataCommands';

export function CorruptionNotice(): ReactElement {
  const { t } = useTranslation();
  const runCommand = useCommand();
  return (
    <Banner icon="alert-outline" message={t('failure.corrupt.message')}>
      <BannerButton
        label={t('common.dismiss')}
        onPress={() => runCommand(dismissCorruptionNotice())}
      />
    </Banner>
  );
}
