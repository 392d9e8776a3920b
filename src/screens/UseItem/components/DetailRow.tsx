import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { styles } from './DetailRow.styles';

interface DetailRowProps {
  readonly icon: IconName;
  readonly label: string;
  readonly value?: string;
  /** A control in place of `value`. */
  readonly children?: ReactNode;
}

export function DetailRow({
  icon,
  label,
  value,
  children,
}: DetailRowProps): ReactElement {
  return (
    <View accessible={value !== undefined} style={styles.row}>
      <View style={styles.label}>
        <Icon name={icon} size="md" />
        <AppText>{label}</AppText>
      </View>
      {children ?? (
        <AppText variant="bodyStrong" isTabular style={styles.value}>
          {value}
        </AppText>
      )}
    </View>
  );
}
