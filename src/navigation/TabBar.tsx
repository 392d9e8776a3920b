import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useCallback, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { usePreferences } from '../hooks/usePreferences';
import { useStyles } from './TabBar.styles';
import { TabButton } from './TabButton';
import type { TabName } from './types';

/** iOS has no trait for `tablist`, and announces tabs only inside a `tabbar`. */
const TAB_LIST_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

/** A bottom bar, or a rail in a wide window. */
export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { isWide } = useLayout();
  const { isRightToLeft } = usePreferences();
  const safeArea = isWide
    ? {
        paddingTop: insets.top,
        paddingStart: isRightToLeft ? insets.right : insets.left,
      }
    : { paddingBottom: insets.bottom };

  const selectTab = useCallback(
    (routeKey: string, name: TabName) => {
      const event = navigation.emit({
        type: 'tabPress',
        target: routeKey,
        canPreventDefault: true,
      });
      if (!event.defaultPrevented) {
        navigation.navigate(name);
      }
    },
    [navigation],
  );

  return (
    <View
      role="navigation"
      style={[isWide ? styles.rail : styles.bar, safeArea]}
    >
      <View
        accessibilityRole={TAB_LIST_ROLE}
        collapsable={false}
        style={isWide ? styles.railTabs : styles.barTabs}
      >
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            routeKey={route.key}
            name={route.name as TabName}
            isSelected={index === state.index}
            onSelect={selectTab}
          />
        ))}
      </View>
    </View>
  );
}
