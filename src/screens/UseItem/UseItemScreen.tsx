import { useEffect, useState, type ReactElement } from 'react';
import type { Timestamp } from '../../engine/records';
import { useForecast } from '../../hooks/useForecast';
import type { RootScreenProps } from '../../navigation/types';
import { UseSheet } from './components/UseSheet';

export function UseItemScreen({
  route,
  navigation,
}: RootScreenProps<'UseItem'>): ReactElement | null {
  const [earlierTime, setEarlierTime] = useState<Timestamp | null>(null);
  const forecast = useForecast(route.params.itemId, earlierTime);

  // Sync can delete the item while its sheet is open.
  const isItemDeleted = forecast === null;
  useEffect(() => {
    if (isItemDeleted) {
      navigation.goBack();
    }
  }, [isItemDeleted, navigation]);

  return (
    forecast && <UseSheet forecast={forecast} onChangeTime={setEarlierTime} />
  );
}
