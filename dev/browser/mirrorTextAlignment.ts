import type { Unsubscribe } from '../../src/services/Subscribable';
import { observeText } from './observeText';

const ALIGNMENT_ATTRIBUTE = 'data-unmirrored-alignment';

/** In a right-to-left layout React Native swaps left and right alignment; a browser does not. */
export function mirrorTextAlignment(): Unsubscribe {
  return observeText(elements => {
    for (const element of elements) {
      element.removeAttribute(ALIGNMENT_ATTRIBUTE);
      const { textAlign } = window.getComputedStyle(element);
      element.setAttribute(ALIGNMENT_ATTRIBUTE, textAlign);
    }
  });
}
