import type { ReactElement, ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { styles } from './ListRow.styles';
import { Touchable } from './Touchable';

interface ListRowProps extends AccessibilityProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly icon?: IconName;
  /** Shown before the text, such as an emoji. */
  readonly leading?: ReactNode;
  /** Shown after the text, or under it at large text sizes. Not a control if `onPress` is set. */
  readonly trailing?: ReactNode;
  readonly hasChevron?: boolean;
  readonly isDanger?: boolean;
  readonly isDisabled?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  hasChevron = false,
  isDanger = false,
  isDisabled = false,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const { isLargeText } = useLayout();
  const content = (
    <>
      {icon && (
        <Icon name={icon} color={isDanger ? 'error' : 'textSecondary'} />
      )}
      {leading}
      <View style={isLargeText ? styles.stackedBody : styles.inlineBody}>
        <View style={isLargeText ? styles.stackedText : styles.inlineText}>
          <AppText color={isDanger ? 'error' : 'text'}>{title}</AppText>
          {subtitle !== undefined && (
            <AppText variant="small" color="textSecondary">
              {subtitle}
            </AppText>
          )}
        </View>
        {trailing}
      </View>
      {hasChevron && <Icon name="chevron-right" />}
    </>
  );

  if (!onPress) {
    return (
      <View {...accessibilityProps} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      {...accessibilityProps}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.row, isDisabled && styles.disabled]}
    >
      {content}
    </Touchable>
  );
}
