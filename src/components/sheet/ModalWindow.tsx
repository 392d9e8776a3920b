import type { PropsWithChildren, ReactElement } from 'react';
import { Modal } from 'react-native';
import { useIsCoveredBySheet } from './SheetQueue';

interface ModalWindowProps extends PropsWithChildren {
  readonly accessibilityLabel: string;
  onClose(): void;
}

/** A transparent edge-to-edge window that holds the focus and handles Back and Escape. */
export function ModalWindow({
  accessibilityLabel,
  children,
  onClose,
}: ModalWindowProps): ReactElement {
  const isCovered = useIsCoveredBySheet();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={accessibilityLabel}
      aria-hidden={isCovered}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
