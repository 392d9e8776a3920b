import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useStore } from 'react-redux';
import { SELECTABLE_CATEGORIES, type Category } from '../../engine/records';
import { getTemplates, type Template } from '../../engine/templates/templates';
import { FREE_ITEM_LIMIT } from '../../engine/tiers';
import { useAddItem } from '../../hooks/useAddItem';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useHasFeature } from '../../hooks/useHasFeature';
import { selectSettings } from '../../store/selectors/dataSelectors';
import {
  selectItemCount,
  selectItemStates,
} from '../../store/selectors/itemSelectors';
import type { RootState } from '../../store/types';

export interface TemplateSection {
  readonly category: Category;
  readonly rows: readonly {
    readonly template: Template;
    readonly isAdded: boolean;
  }[];
}

interface TemplatesModel {
  readonly sections: readonly TemplateSection[];
  readonly currency: string;
  /** `3 of 5 free items`, or null on a tier without a limit. */
  readonly limitLabel: string | null;
  addTemplate(template: Template): void;
}

function selectAddedTemplateIds(state: RootState): (string | null)[] {
  return selectItemStates(state).map(({ item }) => item.templateId);
}

export function useTemplates(): TemplatesModel {
  const { t } = useTranslation();
  const store = useStore<RootState>();
  const tryAddItem = useAddItem();
  const { currency } = useAppSelector(selectSettings);
  const itemCount = useAppSelector(selectItemCount);
  const isUnlimited = useHasFeature('unlimitedItems');
  const addedIds = useAppSelector(selectAddedTemplateIds, shallowEqual);
  const sections = useMemo(
    () =>
      SELECTABLE_CATEGORIES.map(category => ({
        category,
        rows: getTemplates(category, currency).map(template => ({
          template,
          isAdded: addedIds.includes(template.id),
        })),
      })),
    [currency, addedIds],
  );
  const limitKey = itemCount > FREE_ITEM_LIMIT ? 'overFreeLimit' : 'freeItems';

  return {
    sections,
    currency,
    limitLabel: isUnlimited
      ? null
      : t(`templates.${limitKey}`, { itemCount, limit: FREE_ITEM_LIMIT }),
    addTemplate({ id, suggestedCost, ...fields }: Template): void {
      // A second tap can arrive before the render that disables the button.
      if (selectAddedTemplateIds(store.getState()).includes(id)) {
        return;
      }
      const name = t(`templates.names.${id}`);
      tryAddItem({ ...fields, name, costPerUse: suggestedCost }, id);
    },
  };
}
