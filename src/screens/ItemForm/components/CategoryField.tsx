import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../../components/ChoiceChips';
import { SELECTABLE_CATEGORIES, type Category } from '../../../engine/records';

interface CategoryFieldProps {
  readonly category: Category;
  onChange(changes: { category: Category }): void;
}

function CategoryFieldView({
  category,
  onChange,
}: CategoryFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChoiceChips<Category>
      label={t('itemForm.category')}
      options={SELECTABLE_CATEGORIES.map(value => ({
        value,
        label: t(`common.categories.${value}`),
      }))}
      value={category}
      onChange={value => onChange({ category: value })}
    />
  );
}

export const CategoryField = memo(CategoryFieldView);
