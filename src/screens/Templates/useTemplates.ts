import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useStore } from 'react-redux';
import { SELECTABLE_CATEGORIES, type Category } from '../../engine/records';
import { getTemplates, type Template } from '../../engine/templates/templates';
import { FREE_ITEM_LIMIT } from '../../engine/tiers';
import { useActiveTabSelector } from '../../hooks/useActiveTabSelector';
import { useAddItem } from '../../hooks/useAddItem';
import { useHasFeature } from '../../hooks/useHasFeature';
import { createAppSelector } from '../../store/selectors/createAppSelector';
import { selectCurrency } from '../../store/selectors/dataSelectors';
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

const selectAddedTemplateIds = createAppSelector(
  [selectItemStates],
  itemStates => itemStates.flatMap(({ item }) => item.templateId ?? []),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

/** Separate from `selectTemplateSections`, so that a template keeps its identity when another is added. */
const selectCatalog = createAppSelector([selectCurrency], currency =>
  SELECTABLE_CATEGORIES.map(category => ({
    category,
    templates: getTemplates(category, currency),
  })),
);

const selectTemplateSections = createAppSelector(
  [selectCatalog, selectAddedTemplateIds],
  (catalog, addedIds): TemplateSection[] =>
    catalog.map(({ category, templates }) => ({
      category,
      rows: templates.map(template => ({
        template,
        isAdded: addedIds.includes(template.id),
      })),
    })),
);

export function useTemplates(): TemplatesModel {
  const { t } = useTranslation();
  const store = useStore<RootState>();
  const tryAddItem = useAddItem();
  const sections = useActiveTabSelector(selectTemplateSections);
  const currency = useActiveTabSelector(selectCurrency);
  const itemCount = useActiveTabSelector(selectItemCount);
  const isUnlimited = useHasFeature('unlimitedItems');
  const limitKey = itemCount > FREE_ITEM_LIMIT ? 'overFreeLimit' : 'freeItems';

  const addTemplate = useCallback(
    ({ id, suggestedCost, ...fields }: Template) => {
      // A second tap can arrive before the render that disables the button.
      if (selectAddedTemplateIds(store.getState()).includes(id)) {
        return;
      }
      const name = t(`templates.names.${id}`);
      tryAddItem({ ...fields, name, costPerUse: suggestedCost }, id);
    },
    [store, t, tryAddItem],
  );

  return {
    sections,
    currency,
    limitLabel: isUnlimited
      ? null
      : t(`templates.${limitKey}`, { itemCount, limit: FREE_ITEM_LIMIT }),
    addTemplate,
  };
}
