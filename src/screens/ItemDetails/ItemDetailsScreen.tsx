import { StackActions } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLastDefined } from '../../hooks/useLastDefined';
import type { RootScreenProps } from '../../navigation/types';
import { selectItemState } from '../../store/selectors/itemSelectors';
import { DetailCards } from './components/DetailCards';

export function ItemDetailsScreen({
  route,
  navigation,
}: RootScreenProps<'ItemDetails'>): ReactElement {
  const { t } = useTranslation();
  const { itemId } = route.params;
  const liveState = useAppSelector(state => selectItemState(state, itemId));
  const itemState = useLastDefined(liveState);

  const isDeleted = liveState === undefined;
  useEffect(() => {
    if (isDeleted) {
      // `source` and `target` pop this route, and leave a form that is open above it.
      navigation.dispatch({
        ...StackActions.pop(),
        source: route.key,
        target: navigation.getState().key,
      });
    }
  }, [isDeleted, navigation, route.key]);

  return (
    <Screen
      title={itemState?.item.name}
      leading="back"
      headerActions={
        <IconButton
          icon="pencil-outline"
          accessibilityLabel={t('common.edit')}
          onPress={() => navigation.navigate('ItemForm', { itemId })}
        />
      }
    >
      {itemState && <DetailCards itemState={itemState} />}
    </Screen>
  );
}
