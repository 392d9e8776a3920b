import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { useStyles } from './IconCircle.styles';

interface IconCircleProps {
  readonly name: IconName;
  readonly size: 'md' | 'xl';
}

export function IconCircle({ name, size }: IconCircleProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.circle, styles[size]]}>
      <Icon name={name} size={size} color="accent" />
    </View>
  );
}
