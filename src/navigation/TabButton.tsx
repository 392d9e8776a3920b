import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { useLayout } from '../hooks/useLayout';
import { useTheme } from '../theme';
import { useStyles } from './TabButton.styles';
import type { TabName } from './types';

/** Four labels must fit 320 points. iOS enlarges one on a long press, as in its own tab bars. */
const MAX_LABEL_FONT_SCALE = 1.25;

const TAB_ICONS: Record<TabName, { selected: IconName; unselected: IconName }> =
  {
    Home: { selected: 'timer-sand', unselected: 'timer-sand' },
    Templates: { selected: 'view-grid', unselected: 'view-grid-outline' },
    Stats: { selected: 'chart-box', unselected: 'chart-box-outline' },
    Settings: { selected: 'cog', unselected: 'cog-outline' },
  };

interface TabButtonProps {
  readonly routeKey: string;
  readonly name: TabName;
  readonly isSelected: boolean;
  onSelect(routeKey: string, name: TabName): void;
}

function TabButtonView({
  routeKey,
  name,
  isSelected,
  onSelect,
}: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { isWide } = useLayout();
  const label = t(`common.tabs.${name}`);
  const color = isSelected ? 'accent' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      rippleColor={colors.accentRipple}
      onPress={() => onSelect(routeKey, name)}
      style={[styles.tab, !isWide && styles.barTab]}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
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
}

export const TabButton = memo(TabButtonView);
