import type { ReactElement } from 'react';
import { View } from 'react-native';
import { styles } from './SearchField.styles';
import { TextField } from './TextField';

interface SearchFieldProps {
  readonly label: string;
  /** Defaults to `label`. */
  readonly placeholder?: string;
  readonly value: string;
  onChangeText(text: string): void;
}

/** Brings its own padding, for the top of a full-height sheet. */
export function SearchField(props: SearchFieldProps): ReactElement {
  return (
    <View style={styles.container}>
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
    </View>
  );
}
