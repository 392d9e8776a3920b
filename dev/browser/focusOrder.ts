/** The inline styles by which FlashList positions a cell. */
const CELL_SELECTOR =
  '[style*="flex-direction:"][style*="position: absolute"][style*=" top:"]';

function sortCells(list: Element): void {
  const cells = Array.from(
    list.querySelectorAll<HTMLElement>(`:scope > ${CELL_SELECTOR}`),
  ).sort((left, right) => left.offsetTop - right.offsetTop);
  // Moving the focused cell would blur it, so the others move around it.
  const anchorIndex = Math.max(
    0,
    cells.findIndex(cell => cell.contains(document.activeElement)),
  );
  cells[anchorIndex]?.before(...cells.slice(0, anchorIndex));
  cells[anchorIndex]?.after(...cells.slice(anchorIndex + 1));
}

/** A phone moves keyboard focus by position. A browser uses DOM order, which recycling shuffles. */
export function orderFocusByPosition(): void {
  document.addEventListener(
    'keydown',
    event => {
      if (event.key === 'Tab') {
        document
          .querySelectorAll(`:has(> ${CELL_SELECTOR})`)
          .forEach(sortCells);
      }
    },
    { capture: true },
  );
}
