import type { ReactElement } from 'react';
import { TextField } from './TextField';

interface SearchFieldProps {
  readonly label: string;
  /** Defaults to `label`. */
  readonly placeholder?: string;
  readonly value: string;
  onChangeText(text: string): void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  return (
    <TextField
      isLabelHidden
      icon="magnify"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      clearButtonMode="while-editing"
      {...props}
    />
  );
}
