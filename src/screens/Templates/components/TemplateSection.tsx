import { useMappingHelper } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CATEGORY_ICONS } from '../../../components/categoryIcons';
import { ListCard } from '../../../components/ListCard';
import { SectionLabel } from '../../../components/SectionLabel';
import {
  getTemplates,
  type TemplateCategory,
} from '../../../engine/templates/templates';
import { useActiveTabSelector } from '../../../hooks/useActiveTabSelector';
import { selectCurrency } from '../../../store/selectors/dataSelectors';
import { useAddTemplate } from '../useAddTemplate';
import { TemplateRow } from './TemplateRow';

interface TemplateSectionProps {
  readonly category: TemplateCategory;
}

export function TemplateSection({
  category,
}: TemplateSectionProps): ReactElement {
  const { t } = useTranslation();
  const currency = useActiveTabSelector(selectCurrency);
  const addTemplate = useAddTemplate();
  const { getMappingKey } = useMappingHelper();
  return (
    <>
      <SectionLabel
        label={t(`common.categories.${category}`)}
        icon={CATEGORY_ICONS[category]}
      />
      <ListCard>
        {getTemplates(category, currency).map((template, index) => (
          <TemplateRow
            key={getMappingKey(template.id, index)}
            template={template}
            currency={currency}
            onAdd={addTemplate}
          />
        ))}
      </ListCard>
    </>
  );
}
