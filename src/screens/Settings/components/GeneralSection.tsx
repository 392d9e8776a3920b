import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../components/ListCard';
import { SectionLabel } from '../../../components/SectionLabel';
import { CurrencyRow } from './currency/CurrencyRow';
import { WatchRow } from './WatchRow';
import { WidgetsRow } from './WidgetsRow';

export function GeneralSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionLabel label={t('settings.general.title')} />
      <ListCard>
        <CurrencyRow />
        <WidgetsRow />
        <WatchRow />
      </ListCard>
    </>
  );
}
