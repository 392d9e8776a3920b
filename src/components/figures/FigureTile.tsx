import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName, TextVariant } from '../../theme';
import { AccessibleGroup } from '../AccessibleGroup';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { styles } from './FigureTile.styles';

export interface Figure {
  readonly label: string;
  /** One line each, such as a total per currency. */
  readonly values: readonly string[];
  readonly caption: string;
  readonly color?: ColorName;
  onPress?(): void;
}

interface FigureTileProps extends Figure {
  readonly variant: TextVariant;
}

export function FigureTile({
  label,
  values,
  caption,
  color,
  variant,
  onPress,
}: FigureTileProps): ReactElement {
  return (
    <AccessibleGroup
      label={[label, ...values, caption].join(', ')}
      onPress={onPress}
      style={styles.tile}
    >
      <AppText variant="overline" color="textSecondary">
        {label}
      </AppText>
      <View style={styles.valueRow}>
        <View style={styles.values}>
          {values.map((value, index) => (
            <AppText key={index} variant={variant} color={color} isTabular>
              {value}
            </AppText>
          ))}
        </View>
        {onPress && <Icon name="chevron-right" size="sm" />}
      </View>
      <AppText variant="caption" color="textSecondary">
        {caption}
      </AppText>
    </AccessibleGroup>
  );
}
