import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { styles } from './DetailRow.styles';

interface DetailRowProps {
  readonly icon: IconName;
  readonly label: string;
  readonly value?: string;
  /** What a screen reader says in place of `value`. */
  readonly spokenValue?: string;
  /** A control in place of `value`. */
  readonly children?: ReactNode;
}

export function DetailRow({
  icon,
  label,
  value,
  spokenValue = value,
  children,
}: DetailRowProps): ReactElement {
  return (
    <View
      role="group"
      accessible={value !== undefined}
      aria-label={spokenValue && `${label}, ${spokenValue}`}
      style={styles.row}
    >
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
