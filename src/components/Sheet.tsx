import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useLayout } from '../hooks/useLayout';
import { AfterFirstFrame } from './AfterFirstFrame';
import { ModalWindow } from './sheet/ModalWindow';
import type { SheetContentProps } from './sheet/SheetContent';
import { SheetOverlay } from './sheet/SheetOverlay';
import { SheetPanel } from './sheet/SheetPanel';
import { SheetQueueEntry } from './sheet/SheetQueue';
import { useSheetDuration } from './sheet/useOpenProgress';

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
  const { isOpen, title, onClose } = contentProps;
  const { isWide } = useLayout();
  const duration = useSheetDuration(isOpen);
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) {
    setIsMounted(true);
  }

  const isClosing = isMounted && !isOpen;
  const finishClosing = useEffectEvent(() => {
    setIsMounted(false);
    onClosed?.();
  });
  useEffect(() => {
    if (!isClosing) {
      return undefined;
    }
    const timer = setTimeout(() => finishClosing(), duration);
    return () => clearTimeout(timer);
  }, [duration, isClosing]);

  if (!isMounted) {
    return null;
  }
  return (
    <SheetQueueEntry>
      <ModalWindow accessibilityLabel={title} onClose={onClose}>
        <SheetOverlay isOpen={isOpen} onClose={onClose}>
          <AfterFirstFrame>
            <SheetPanel {...contentProps} isCentered={isDialog || isWide} />
          </AfterFirstFrame>
        </SheetOverlay>
      </ModalWindow>
    </SheetQueueEntry>
  );
}
