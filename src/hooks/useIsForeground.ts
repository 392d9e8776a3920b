import { selectIsForeground } from '../store/selectors/environmentSelectors';
import { useAppSelector } from './useAppSelector';

export function useIsForeground(): boolean {
  return useAppSelector(selectIsForeground);
}
