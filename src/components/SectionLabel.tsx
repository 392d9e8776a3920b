import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { styles } from './SectionLabel.styles';

interface SectionLabelProps {
  readonly label: string;
  readonly icon?: IconName;
  readonly iconColor?: ColorName;
  /** Secondary text at the end of the line, such as a count. */
  readonly detail?: string;
}

/** The heading above a card or a group of rows. */
export function SectionLabel({
  label,
  icon,
  iconColor = 'accent',
  detail,
}: SectionLabelProps): ReactElement {
  return (
    <View style={styles.row}>
      {icon && <Icon name={icon} size="md" color={iconColor} />}
      <AppText
        role="heading"
        variant="overline"
        color="textSecondary"
        style={styles.label}
      >
        {label}
      </AppText>
      {detail !== undefined && (
        <AppText
          variant="small"
          color="textSecondary"
          isTabular
          style={styles.detail}
        >
          {detail}
        </AppText>
      )}
    </View>
  );
}
