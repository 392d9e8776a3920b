import type { ReactElement } from 'react';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { EditLogScreen } from '../screens/EditLog/EditLogScreen';
import { ItemDetailsScreen } from '../screens/ItemDetails/ItemDetailsScreen';
import { ItemFormScreen } from '../screens/ItemForm/ItemFormScreen';
import { LegalScreen } from '../screens/Legal/LegalScreen';
import { PaywallScreen } from '../screens/Paywall/PaywallScreen';
import { SavingsScreen } from '../screens/Savings/SavingsScreen';
import { UseItemScreen } from '../screens/UseItem/UseItemScreen';
import { createSheetStackNavigator } from './createSheetStackNavigator';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createSheetStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const isMotionReduced = useReducedMotion();
  // A card, because a native modal would keep iOS from presenting the app's own sheets.
  const modalOptions = {
    animation: isMotionReduced ? 'none' : 'slide_from_bottom',
    gestureEnabled: false,
  } as const;
  const sheetOptions = { presentation: 'transparentModal' } as const;

  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'none' : 'default',
      }}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen
        name="ItemForm"
        component={ItemFormScreen}
        options={modalOptions}
      />
      <Stack.Screen
        name="UseItem"
        component={UseItemScreen}
        options={sheetOptions}
      />
      <Stack.Screen name="ItemDetails" component={ItemDetailsScreen} />
      <Stack.Screen name="Savings" component={SavingsScreen} />
      <Stack.Screen
        name="EditLog"
        component={EditLogScreen}
        options={sheetOptions}
      />
      <Stack.Screen
        name="Paywall"
        component={PaywallScreen}
        options={modalOptions}
      />
      <Stack.Screen name="Legal" component={LegalScreen} />
    </Stack.Navigator>
  );
}
