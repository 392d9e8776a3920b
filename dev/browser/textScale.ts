import type { Unsubscribe } from '../../src/services/Subscribable';
import { observeText } from './observeText';

const SCALED_ATTRIBUTE = 'data-text-scaled';
export const ICON_FONT_FAMILY = 'MaterialDesignIcons';

interface ScaledText {
  readonly element: HTMLElement;
  readonly fontSize: string;
  readonly lineHeight: string;
}

let currentScale = 1;
let stopObserving: Unsubscribe | null = null;

function getElementScale(element: HTMLElement, fontFamily: string): number {
  if (
    fontFamily.includes(ICON_FONT_FAMILY) ||
    element.closest('[data-allow-font-scaling="false"]') !== null
  ) {
    return 1;
  }
  const limited = element.closest<HTMLElement>(
    '[data-max-font-size-multiplier]',
  );
  // As in React Native, a multiplier of 0 means no limit.
  const maxScale = Number(limited?.dataset.maxFontSizeMultiplier) || Infinity;
  return Math.min(currentScale, maxScale);
}

function measureScaledText(element: HTMLElement): ScaledText {
  const { fontFamily, fontSize, lineHeight } = window.getComputedStyle(element);
  const scale = getElementScale(element, fontFamily);
  return {
    element,
    fontSize: `calc(${fontSize} * ${scale})`,
    lineHeight:
      lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`,
  };
}

/** Reads all sizes before writing any, so that nested text is not scaled twice. */
function scaleElements(elements: readonly HTMLElement[]): void {
  elements.forEach(element => element.removeAttribute(SCALED_ATTRIBUTE));
  for (const { element, fontSize, lineHeight } of elements.map(
    measureScaledText,
  )) {
    element.style.setProperty('--scaled-font-size', fontSize);
    element.style.setProperty('--scaled-line-height', lineHeight);
    element.setAttribute(SCALED_ATTRIBUTE, '');
  }
}

/** Scales font sizes and line heights and nothing else, like the system's text size. */
export function setTextScale(scale: number): void {
  if (scale === currentScale) {
    return;
  }
  currentScale = scale;
  stopObserving?.();
  stopObserving = observeText(scaleElements);
}
