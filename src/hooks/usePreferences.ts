import type { Preferences } from '../services/SystemPreferences';
import { selectPreferences } from '../store/selectors/environmentSelectors';
import { useAppSelector } from './useAppSelector';

export function usePreferences(): Preferences {
  return useAppSelector(selectPreferences);
}
