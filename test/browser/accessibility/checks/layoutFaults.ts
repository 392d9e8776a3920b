import type { Box, TextLayout } from './measureText';

/** In points. Absorbs subpixel rounding. */
const EDGE_TOLERANCE = 1;
/** In points. A focused field's thicker border shifts its content. */
const MIRROR_TOLERANCE = 3;

function isOutOfBounds({ box, bounds }: TextLayout) {
  const excess = Math.max(
    bounds.left - box.left,
    box.right - bounds.right,
    bounds.top - box.top,
    box.bottom - bounds.bottom,
  );
  return excess > EDGE_TOLERANCE;
}

function areOverlapping(first: Box, second: Box) {
  const width =
    Math.min(first.right, second.right) - Math.max(first.left, second.left);
  const height =
    Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
  return Math.min(width, height) > EDGE_TOLERANCE;
}

/** Text may scroll under a floating button, so only texts that scroll together are compared. */
function findOverlaps(layouts: TextLayout[]) {
  return layouts.flatMap((first, index) =>
    layouts
      .slice(index + 1)
      .filter(
        second =>
          first.scrollViewIndex === second.scrollViewIndex &&
          areOverlapping(first.box, second.box),
      )
      .map(second => `overlap: ${first.text} and ${second.text}`),
  );
}

/** Finds text that is cut, overflows its container, breaks inside a word or overlaps other text. */
export function findLayoutFaults(layouts: TextLayout[]) {
  return [
    ...layouts
      .filter(isOutOfBounds)
      .map(({ text }) => `out of bounds: ${text}`),
    ...layouts.flatMap(({ splitWords }) =>
      splitWords.map(word => `split word: ${word}`),
    ),
    ...findOverlaps(layouts),
  ];
}

/** Returns each left-to-right text that has no counterpart at the mirrored position. */
export function findUnmirroredText(
  leftToRight: TextLayout[],
  rightToLeft: TextLayout[],
  windowWidth: number,
) {
  const isMirrored = ({ text, box }: TextLayout) =>
    rightToLeft.some(
      candidate =>
        candidate.text === text &&
        Math.abs(windowWidth - candidate.box.right - box.left) <=
          MIRROR_TOLERANCE,
    );
  return leftToRight
    .filter(layout => !isMirrored(layout))
    .map(({ text }) => text);
}
