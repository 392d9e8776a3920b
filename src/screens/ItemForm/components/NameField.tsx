import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { TextField } from '../../../components/TextField';
import { getVisibleError } from '../../../engine/input/parseResult';
import type { NameResult } from '../../../engine/input/parseText';
import { MAX_NAME_GRAPHEMES } from '../../../engine/limits';
import { formatCharacterCount } from '../../../utils/formatCharacterCount';

interface NameFieldProps {
  readonly value: string;
  readonly result: NameResult;
  readonly isEmptyErrorHidden: boolean;
  readonly ref: Ref<TextInput>;
  onChangeText(text: string): void;
}

export function NameField({
  value,
  result,
  isEmptyErrorHidden,
  ...fieldProps
}: NameFieldProps): ReactElement {
  const { t } = useTranslation();
  const error = getVisibleError(result, isEmptyErrorHidden);
  return (
    <TextField
      {...fieldProps}
      label={t('itemForm.name.label')}
      placeholder={t('itemForm.name.placeholder')}
      value={value}
      counter={formatCharacterCount(value, MAX_NAME_GRAPHEMES)}
      error={
        error && t(`itemForm.name.errors.${error}`, { max: MAX_NAME_GRAPHEMES })
      }
      autoComplete="off"
      enterKeyHint="done"
    />
  );
}
