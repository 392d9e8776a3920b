import { selectFormatter } from '../store/selectors/environmentSelectors';
import type { Formatter } from '../utils/createFormatter';
import { useAppSelector } from './useAppSelector';

export function useFormatter(): Formatter {
  return useAppSelector(selectFormatter);
}
