import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

interface SheetRoute {
  readonly isOpen: boolean;
  onClose(): void;
  onClosed(): void;
}

/** Props for a `Sheet` that is a route: `onClose` slides it away, then the route is popped. */
export function useSheetRoute(): SheetRoute {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(true);
  const onClose = useCallback(() => setIsOpen(false), []);
  return { isOpen, onClose, onClosed: navigation.goBack };
}
