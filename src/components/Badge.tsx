import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TONES, useTheme, type Tone } from '../theme';
import { AppText } from './AppText';
import { styles } from './Badge.styles';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  readonly label: string;
  readonly tone: Tone;
  readonly icon?: IconName;
  readonly isSmall?: boolean;
}

export function Badge({
  label,
  tone,
  icon,
  isSmall = false,
}: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { color, tint } = TONES[tone];
  return (
    <View
      style={[
        styles.badge,
        isSmall && styles.small,
        { backgroundColor: colors[tint] },
      ]}
    >
      {icon && <Icon name={icon} size="sm" color={color} />}
      <AppText
        variant={isSmall ? 'captionStrong' : 'smallStrong'}
        color={color}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}
