import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '../theme';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';
import { useStyles } from './TextField.styles';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  /** Also the field's accessible name. */
  readonly label: string;
  readonly isLabelHidden?: boolean;
  /** Shown opposite the label, such as `7/40`. */
  readonly counter?: string;
  readonly icon?: IconName;
  /** Shown before the text, such as a currency sign. */
  readonly prefix?: string;
  readonly hint?: string;
  /** Replaces `hint`. */
  readonly error?: string | null;
  readonly ref?: Ref<TextInput>;
}

/** Grows with the system's text size, unlike Paper's TextInput, whose height is fixed. */
export function TextField({
  label,
  isLabelHidden = false,
  counter,
  icon,
  prefix,
  hint,
  error,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <View style={styles.labelRow}>
          <AppText
            aria-hidden
            variant="overline"
            color="textSecondary"
            style={styles.shrinkingText}
          >
            {label}
          </AppText>
          {counter !== undefined && (
            <AppText
              variant="caption"
              color={error ? 'error' : 'textSecondary'}
              isTabular
            >
              {counter}
            </AppText>
          )}
        </View>
      )}
      <View
        style={[
          styles.frame,
          isFocused && styles.focusedFrame,
          Boolean(error) && styles.invalidFrame,
        ]}
      >
        {icon && <Icon name={icon} size="md" />}
        {prefix !== undefined && (
          <AppText aria-hidden color="textSecondary">
            {prefix}
          </AppText>
        )}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
        />
      </View>
      {error ? (
        <FieldError message={error} />
      ) : (
        hint !== undefined && (
          <AppText variant="small" color="textSecondary">
            {hint}
          </AppText>
        )
      )}
    </View>
  );
}
