import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme, type ColorName } from '../theme';
import { AppText } from './AppText';
import { styles } from './Button.styles';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant =
  'primary' | 'tonal' | 'onTint' | 'text' | 'neutral' | 'danger' | 'dangerText';

const VARIANT_COLORS: Record<
  ButtonVariant,
  { color: ColorName; fill?: ColorName }
> = {
  primary: { color: 'onAccent', fill: 'accent' },
  tonal: { color: 'accent', fill: 'accentTint' },
  onTint: { color: 'text', fill: 'card' },
  text: { color: 'accent' },
  neutral: { color: 'textSecondary' },
  danger: { color: 'onError', fill: 'error' },
  dangerText: { color: 'error' },
};

interface ButtonProps {
  readonly label: string;
  readonly variant?: ButtonVariant;
  readonly icon?: IconName;
  /** A pill with a smaller label, for rows and headers. */
  readonly isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  readonly isBusy?: boolean;
  readonly isDisabled?: boolean;
  /** Must contain `label`, so that voice control finds the button. */
  readonly accessibilityLabel?: string;
  readonly style?: StyleProp<ViewStyle>;
  onPress(): void;
}

/** Built on Paper's ripple, because Paper's Button truncates its label at large text sizes. */
export function Button({
  label,
  variant = 'primary',
  icon,
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel,
  style,
  onPress,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { color, fill } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        isDisabled && styles.disabled,
        fill && { backgroundColor: colors[fill] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isBusy && icon && (
        <Icon name={icon} size={isCompact ? 'sm' : 'md'} color={color} />
      )}
      <AppText
        variant={isCompact ? 'smallStrong' : 'bodyStrong'}
        color={color}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}
