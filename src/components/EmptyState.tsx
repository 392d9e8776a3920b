import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { styles } from './EmptyState.styles';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';

interface EmptyStateProps {
  readonly title: string;
  readonly message?: string;
  readonly icon?: IconName;
  /** A picture in place of `icon`. */
  readonly illustration?: ReactNode;
  /** Buttons that say what to do next. */
  readonly children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  icon,
  illustration,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      {illustration}
      {icon && <IconCircle name={icon} size="xl" />}
      <View style={styles.group}>
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="textSecondary" isCentered>
            {message}
          </AppText>
        )}
      </View>
      {Boolean(children) && <View style={styles.group}>{children}</View>}
    </View>
  );
}
