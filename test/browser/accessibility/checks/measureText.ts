import type { Page } from '@playwright/test';
import { getTopLayer } from '../../support/topLayer';

export interface Box {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface TextLayout {
  text: string;
  /** The glyphs of all lines, without the space that the font leaves above and below them. */
  box: Box;
  /** The area that the ancestors leave for the text. Unbounded along an axis that scrolls. */
  bounds: Box;
  /** Equal for texts that scroll together. */
  scrollViewIndex: number;
  /** Words and amounts that a line break divides. */
  splitWords: string[];
}

/** Runs in the page, so it declares its helpers inside. */
function measureElements(elements: Element[]): TextLayout[] {
  const scrollViews = [...document.querySelectorAll('*')].filter(element =>
    /auto|scroll/.test(getComputedStyle(element).overflow),
  );

  function measureGlyphs(element: Element, words: Range[]): Box {
    const boxes = words.map(word => word.getBoundingClientRect());
    const leading = parseFloat(getComputedStyle(element).fontSize) / 5;
    return {
      left: Math.min(...boxes.map(box => box.left)),
      right: Math.max(...boxes.map(box => box.right)),
      top: Math.min(...boxes.map(box => box.top)) + leading,
      bottom: Math.max(...boxes.map(box => box.bottom)) - leading,
    };
  }

  function measureBounds(element: Element | null): Box {
    if (element === null) {
      return { left: 0, right: innerWidth, top: 0, bottom: innerHeight };
    }
    const bounds = measureBounds(element.parentElement);
    const { overflowX, overflowY } = getComputedStyle(element);
    const box = element.getBoundingClientRect();
    if (overflowX === 'auto') {
      Object.assign(bounds, { left: -Infinity, right: Infinity });
    } else if (box.width > 0) {
      bounds.left = Math.max(bounds.left, box.left);
      bounds.right = Math.min(bounds.right, box.right);
    }
    if (overflowY === 'auto') {
      Object.assign(bounds, { top: -Infinity, bottom: Infinity });
    } else if (overflowY !== 'visible') {
      bounds.top = Math.max(bounds.top, box.top);
      bounds.bottom = Math.min(bounds.bottom, box.bottom);
    }
    return bounds;
  }

  function listWords(element: Element) {
    const words: Range[] = [];
    const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode;
      for (const match of node.textContent!.matchAll(/[^\s-]+-?|-/g)) {
        const word = new Range();
        word.setStart(node, match.index);
        word.setEnd(node, match.index + match[0].length);
        words.push(word);
      }
    }
    return words;
  }

  return elements.map(element => {
    const words = listWords(element);
    return {
      text: element.textContent!,
      box: measureGlyphs(element, words),
      bounds: measureBounds(element),
      scrollViewIndex: scrollViews
        .map(view => view.contains(element))
        .lastIndexOf(true),
      splitWords: words
        .filter(
          word =>
            new Set([...word.getClientRects()].map(({ top }) => top)).size > 1,
        )
        .map(String),
    };
  });
}

/** Measures the text, icons and emoji of the top layer. react-native-web gives each `dir="auto"`. */
export function measureText(page: Page) {
  return getTopLayer(page)
    .locator('[dir=auto]:not(input, textarea)')
    .filter({ visible: true, hasText: /\S/ })
    .evaluateAll(measureElements);
}
