/** react-native-web sets `dir="auto"` on each outermost `Text` and on `TextInput`. */
const TEXT_SELECTOR =
  '[dir="auto"], [dir="auto"] :is(span, a), input, textarea';
const SCALED_ATTRIBUTE = 'data-text-scaled';
export const ICON_FONT_FAMILY = 'MaterialDesignIcons';

interface ScaledText {
  readonly element: HTMLElement;
  readonly fontSize: string;
  readonly lineHeight: string;
}

let currentScale = 1;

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

function findTextElements(root: Node): HTMLElement[] {
  if (!(root instanceof HTMLElement)) {
    return [];
  }
  const descendants = Array.from(
    root.querySelectorAll<HTMLElement>(TEXT_SELECTOR),
  );
  return root.matches(TEXT_SELECTOR) ? [root, ...descendants] : descendants;
}

function getChangedRoots({ target, addedNodes }: MutationRecord): Node[] {
  const enclosingText =
    target instanceof Element ? target.closest('[dir="auto"]') : null;
  return enclosingText === null ? Array.from(addedNodes) : [enclosingText];
}

const observer = new MutationObserver(mutations => {
  scaleElements(mutations.flatMap(getChangedRoots).flatMap(findTextElements));
  observer.takeRecords(); // Discards the mutations that scaling caused.
});

/** Scales font sizes and line heights and nothing else, like the system's text size. */
export function setTextScale(scale: number): void {
  if (scale === currentScale) {
    return;
  }
  currentScale = scale;
  scaleElements(findTextElements(document.body));
  observer.observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['class', 'style'],
  });
}
