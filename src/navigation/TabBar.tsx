import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { useLayout } from '../hooks/useLayout';
import { usePreferences } from '../hooks/usePreferences';
import { useTheme } from '../theme';
import { useStyles } from './TabBar.styles';
import type { TabParamList } from './types';

type TabName = keyof TabParamList;

/** Four labels must fit 320 points. iOS enlarges one on a long press, as in its own tab bars. */
const MAX_LABEL_FONT_SCALE = 1.25;

/** iOS has no trait for `tablist`, and announces tabs only inside a `tabbar`. */
const TAB_LIST_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

const TAB_ICONS: Record<TabName, { selected: IconName; unselected: IconName }> =
  {
    Home: { selected: 'timer-sand', unselected: 'timer-sand' },
    Templates: { selected: 'view-grid', unselected: 'view-grid-outline' },
    Stats: { selected: 'chart-box', unselected: 'chart-box-outline' },
    Settings: { selected: 'cog', unselected: 'cog-outline' },
  };

/** A bottom bar, or a rail in a wide window. */
export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { isWide } = useLayout();
  const { isRightToLeft } = usePreferences();
  const safeArea = isWide
    ? {
        paddingTop: insets.top,
        paddingStart: isRightToLeft ? insets.right : insets.left,
      }
    : { paddingBottom: insets.bottom };

  function selectTab(key: string, name: TabName): void {
    const event = navigation.emit({
      type: 'tabPress',
      target: key,
      canPreventDefault: true,
    });
    if (!event.defaultPrevented) {
      navigation.navigate(name);
    }
  }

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
        {state.routes.map((route, index) => {
          const name = route.name as TabName;
          const label = t(`common.tabs.${name}`);
          const isSelected = index === state.index;
          const color = isSelected ? 'accent' : 'textSecondary';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              rippleColor={colors.accentRipple}
              onPress={() => selectTab(route.key, name)}
              style={[styles.tab, !isWide && styles.barTab]}
            >
              <View
                style={[
                  styles.indicator,
                  isSelected && styles.selectedIndicator,
                ]}
              >
                <Icon
                  name={TAB_ICONS[name][isSelected ? 'selected' : 'unselected']}
                  color={color}
                />
              </View>
              <AppText
                variant={isSelected ? 'captionStrong' : 'caption'}
                color={color}
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              >
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
