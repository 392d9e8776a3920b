import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { AppText } from './AppText';
import { useStyles } from './Card.styles';

interface CardProps extends ViewProps {
  /** A small-capital heading inside the card. */
  readonly title?: string;
  /** False for rows that bring their own padding. */
  readonly isPadded?: boolean;
}

export function Card({
  title,
  isPadded = true,
  style,
  children,
  ...viewProps
}: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      {...viewProps}
      style={[styles.card, isPadded && styles.padded, style]}
    >
      {title !== undefined && (
        <AppText role="heading" variant="overline" color="textSecondary">
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}
