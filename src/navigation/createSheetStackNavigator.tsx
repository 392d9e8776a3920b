import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
  type ParamListBase,
  type StackActionHelpers,
  type StackNavigationState,
  type StackRouterOptions,
  type TypedNavigator,
} from '@react-navigation/native';
import {
  NativeStackView,
  type NativeStackNavigationEventMap,
  type NativeStackNavigationOptions,
  type NativeStackNavigatorProps,
  type NativeStackTypeBag,
} from '@react-navigation/native-stack';
import { Fragment, type ReactElement } from 'react';

function SheetStackNavigator(props: NativeStackNavigatorProps): ReactElement {
  const { state, describe, descriptors, navigation, render } =
    useNavigationBuilder<
      StackNavigationState<ParamListBase>,
      StackRouterOptions,
      StackActionHelpers<ParamListBase>,
      NativeStackNavigationOptions,
      NativeStackNavigationEventMap
    >(StackRouter, props);

  const sheetRoutes = state.routes.filter(
    route =>
      descriptors[route.key]?.options.presentation === 'transparentModal',
  );
  const screenRoutes = state.routes.filter(
    route => !sheetRoutes.includes(route),
  );

  return render(
    <>
      <NativeStackView
        state={{
          ...state,
          routes: screenRoutes,
          index: screenRoutes.length - 1,
        }}
        navigation={navigation}
        descriptors={descriptors}
        describe={describe}
      />
      {sheetRoutes.map(route => (
        <Fragment key={route.key}>{descriptors[route.key]?.render()}</Fragment>
      ))}
    </>,
  );
}

/**
 * A native stack whose `transparentModal` routes render beside it. Such a route is a `Sheet`,
 * which presents its own modal, and iOS cannot start that during another presentation.
 */
export function createSheetStackNavigator<
  ParamList extends ParamListBase,
>(): TypedNavigator<NativeStackTypeBag<ParamList>> {
  return createNavigatorFactory(SheetStackNavigator)();
}
