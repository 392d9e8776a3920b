import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { styles } from './TopicList.styles';

interface TopicListProps {
  readonly topics: readonly {
    readonly icon: IconName;
    readonly title: string;
    readonly body: string;
  }[];
}

/** Short explanations, each with an icon and a heading. */
export function TopicList({ topics }: TopicListProps): ReactElement {
  const { isLargeText } = useLayout();
  return (
    <View style={styles.list}>
      {topics.map(({ icon, title, body }) => (
        <View key={title} style={[styles.topic, !isLargeText && styles.inline]}>
          <IconCircle name={icon} size="md" />
          <View style={[styles.text, !isLargeText && styles.inlineText]}>
            <AppText role="heading" variant="bodyStrong">
              {title}
            </AppText>
            <AppText color="textSecondary">{body}</AppText>
          </View>
        </View>
      ))}
    </View>
  );
}
