import { useState, type ReactElement } from 'react';
import { SheetContent, type SheetContentProps } from './sheet/SheetContent';
import { SheetModal } from './sheet/SheetModal';
import { useLayout } from '../hooks/useLayout';

interface SheetProps extends SheetContentProps {
  /** A centred dialog in a narrow window too. */
  readonly isDialog?: boolean;
  /** Called once the sheet has left the screen. Open a system picker from here. */
  onClosed?(): void;
}

/**
 * A bottom sheet, or a centred dialog in a wide window. As a route, spread `useSheetRoute()`
 * into it. To show a dialog over an open sheet, render it among the sheet's children:
 * a sibling waits until the sheet has closed.
 */
export function Sheet({
  isDialog = false,
  onClosed,
  ...contentProps
}: SheetProps): ReactElement | null {
  const { isOpen, title, isScrollable = true, onClose } = contentProps;
  const { isWide } = useLayout();
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) {
    setIsMounted(true);
  }
  if (!isMounted) {
    return null;
  }

  return (
    <SheetModal
      isOpen={isOpen}
      isCentered={isDialog || isWide}
      isFullHeight={!isScrollable}
      accessibilityLabel={title}
      onClose={onClose}
      onClosed={() => {
        setIsMounted(false);
        onClosed?.();
      }}
    >
      {dragGesture => (
        <SheetContent {...contentProps} dragGesture={dragGesture} />
      )}
    </SheetModal>
  );
}
