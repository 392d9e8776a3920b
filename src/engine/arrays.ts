/** Binary search for the first element of `sorted` for which `isBefore` is false. */
export function findPartitionIndex<T>(
  sorted: readonly T[],
  isBefore: (element: T) => boolean,
): number {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (isBefore(sorted[middle] as T)) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Compares elements by identity, in order. */
export function hasSameElements<T>(
  left: readonly T[],
  right: readonly T[],
): boolean {
  return (
    left.length === right.length &&
    left.every((element, index) => element === right[index])
  );
}
