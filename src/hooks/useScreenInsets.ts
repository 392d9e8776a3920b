import { useNavigationState } from '@react-navigation/native';
import {
  useSafeAreaInsets,
  type EdgeInsets,
} from 'react-native-safe-area-context';
import { useLayout } from './useLayout';
import { usePreferences } from './usePreferences';

/** The safe-area insets, with 0 on the edge that the tab bar or rail occupies. */
export function useScreenInsets(): EdgeInsets {
  const insets = useSafeAreaInsets();
  const isTab = useNavigationState(state => state.type === 'tab');
  const { isWide } = useLayout();
  const railEdge = usePreferences().isRightToLeft ? 'right' : 'left';
  const tabBarEdge = isWide ? railEdge : 'bottom';
  return isTab ? { ...insets, [tabBarEdge]: 0 } : insets;
}
