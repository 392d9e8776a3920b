import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import type { Template } from '../../engine/templates/templates';
import { useAddItem } from '../../hooks/useAddItem';
import { selectIsTemplateAdded } from '../../store/selectors/itemSelectors';
import type { RootState } from '../../store/types';

export function useAddTemplate(): (template: Template) => void {
  const { t } = useTranslation();
  const store = useStore<RootState>();
  const tryAddItem = useAddItem();

  return ({ id, suggestedCost, ...fields }) => {
    // A second tap can arrive before the render that disables the button.
    if (selectIsTemplateAdded(store.getState(), id)) {
      return;
    }
    const name = t(`templates.names.${id}`);
    tryAddItem({ ...fields, name, costPerUse: suggestedCost }, id);
  };
}
