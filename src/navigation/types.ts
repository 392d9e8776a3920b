import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { MonthIndex } from '../engine/calendar';
import type { Feature } from '../engine/tiers';

export type TabParamList = {
  Home: undefined;
  Templates: undefined;
  Stats: undefined;
  Settings: undefined;
};

export type TabName = keyof TabParamList;

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ItemForm: { itemId?: string } | undefined;
  UseItem: { itemId: string };
  ItemDetails: { itemId: string };
  Savings: { month: MonthIndex };
  EditLog: { itemId: string; logId: string };
  Paywall: { feature?: Feature } | undefined;
  Legal: { page: 'terms' | 'privacy' };
};

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    // Types `useNavigation()` without a type argument.
    interface RootParamList extends RootStackParamList {}
  }
}
