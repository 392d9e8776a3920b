import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { FREE_ITEM_LIMIT } from '../../../engine/tiers';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { selectItemCount } from '../../../store/selectors/itemSelectors';

/** `3 of 5 free items`. */
export function ItemLimitLabel(): ReactElement {
  const { t } = useTranslation();
  const itemCount = useAppSelector(selectItemCount);
  const labelKey = itemCount > FREE_ITEM_LIMIT ? 'overFreeLimit' : 'freeItems';
  return (
    <AppText variant="small" color="textSecondary">
      {t(`templates.${labelKey}`, { itemCount, limit: FREE_ITEM_LIMIT })}
    </AppText>
  );
}
