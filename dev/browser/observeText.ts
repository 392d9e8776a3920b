import type { Unsubscribe } from '../../src/services/Subscribable';

/** react-native-web sets `dir="auto"` on each outermost `Text` and on `TextInput`. */
const TEXT_SELECTOR =
  '[dir="auto"], [dir="auto"] :is(span, a), input, textarea';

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

/** Calls `updateElements` with all text now, and before each paint with text that changed. */
export function observeText(
  updateElements: (elements: readonly HTMLElement[]) => void,
): Unsubscribe {
  const observer = new MutationObserver(mutations => {
    updateElements(
      mutations.flatMap(getChangedRoots).flatMap(findTextElements),
    );
    observer.takeRecords(); // Discards the mutations that `updateElements` caused.
  });
  updateElements(findTextElements(document.body));
  observer.observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['class', 'style'],
  });
  return () => observer.disconnect();
}
