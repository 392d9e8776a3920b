import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { TONES, useTheme, type Tone } from '../theme';
import { AppText } from './AppText';
import { styles } from './Banner.styles';
import { Icon, type IconName } from './Icon';

interface BannerProps {
  readonly message: string;
  readonly icon: IconName;
  readonly tone?: Tone;
  /** A figure or a button. It wraps under the message when the line is full. */
  readonly children?: ReactNode;
}

export function Banner({
  message,
  icon,
  tone = 'warning',
  children,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { color, tint } = TONES[tone];
  return (
    <View style={[styles.banner, { backgroundColor: colors[tint] }]}>
      <Icon name={icon} color={color} />
      <View style={styles.body}>
        <AppText variant="small" color={color} style={styles.message}>
          {message}
        </AppText>
        {children}
      </View>
    </View>
  );
}
