import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { useCommand } from '../../../hooks/useCommand';
import { dismissCorruptionNotice } from '../../../store/commands/dataCommands';

export function CorruptionNotice(): ReactElement {
  const { t } = useTranslation();
  const runCommand = useCommand();
  return (
    <Banner icon="alert-outline" message={t('failure.corrupt.message')}>
      <Button
        label={t('common.dismiss')}
        variant="onTint"
        isCompact
        onPress={() => runCommand(dismissCorruptionNotice())}
      />
    </Banner>
  );
}
