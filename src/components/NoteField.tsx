import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { parseNote } from '../engine/input/parseText';
import { MAX_NOTE_GRAPHEMES } from '../engine/limits';
import { formatCharacterCount } from '../utils/formatCharacterCount';
import { TextField } from './TextField';

interface NoteFieldProps {
  /** The raw text. Store the value that `parseNote` returns for it. */
  readonly value: string;
  onChangeText(text: string): void;
}

export function NoteField({
  value,
  onChangeText,
}: NoteFieldProps): ReactElement {
  const { t } = useTranslation();
  const error = parseNote(value).isValid
    ? null
    : t('input.note.tooLong', { max: MAX_NOTE_GRAPHEMES });
  return (
    <TextField
      multiline
      label={t('input.note.label')}
      placeholder={t('input.note.placeholder')}
      value={value}
      counter={formatCharacterCount(value, MAX_NOTE_GRAPHEMES)}
      error={error}
      onChangeText={onChangeText}
    />
  );
}
