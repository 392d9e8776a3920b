import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View, type AccessibilityProps } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { useTheme } from '../theme';
import { AppText } from './AppText';
import { Emoji } from './Emoji';
import { Icon, type IconName } from './Icon';
import { styles } from './ListRow.styles';
import { Touchable } from './Touchable';

interface ListRowProps extends AccessibilityProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly icon?: IconName;
  /** For a row about an item, in place of `icon`. */
  readonly emoji?: string;
  /** Shown after the text, or under it at large text sizes. Not a control if `onPress` is set. */
  readonly trailing?: ReactNode;
  readonly hasChevron?: boolean;
  readonly isDanger?: boolean;
  /** Shows a spinner in place of the chevron, and ignores presses. */
  readonly isBusy?: boolean;
  readonly isDisabled?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  emoji,
  trailing,
  hasChevron = false,
  isDanger = false,
  isBusy = false,
  isDisabled = false,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const { colors, iconSize } = useTheme();
  const { isLargeText } = useLayout();
  const content = (
    <>
      {icon && (
        <Icon name={icon} color={isDanger ? 'error' : 'textSecondary'} />
      )}
      {emoji !== undefined && <Emoji emoji={emoji} size={iconSize.lg} />}
      <View style={isLargeText ? styles.stackedBody : styles.inlineBody}>
        <View style={isLargeText ? styles.stackedText : styles.inlineText}>
          <AppText
            variant={emoji === undefined ? 'body' : 'bodyStrong'}
            color={isDanger ? 'error' : 'text'}
          >
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="small" color="textSecondary">
              {subtitle}
            </AppText>
          )}
        </View>
        {trailing}
      </View>
      {isBusy && <ActivityIndicator aria-hidden color={colors.accent} />}
      {hasChevron && !isBusy && <Icon name="chevron-right" />}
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
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.row, isDisabled && styles.disabled]}
    >
      {content}
    </Touchable>
  );
}
