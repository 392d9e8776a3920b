import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ColorName, TextVariant } from '../theme';
import { styles, useColorStyles } from './AppText.styles';

/** Headings grow less than body text, as the system's own do. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.5,
  headline: 1.5,
  title: 1.75,
};

interface AppTextProps extends TextProps {
  readonly variant?: TextVariant;
  readonly color?: ColorName;
  readonly isCentered?: boolean;
  /** Equal-width digits, for money and time. */
  readonly isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  isTabular = false,
  maxFontSizeMultiplier = MAX_FONT_SCALES[variant],
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colorStyles = useColorStyles();
  return (
    <Text
      {...textProps}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        styles[variant],
        isCentered && styles.centered,
        isTabular && styles.tabular,
        colorStyles[color],
        style,
      ]}
    />
  );
}
