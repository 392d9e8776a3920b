/** Returns a number in `[min, max)`. */
export type Random = (min: number, max: number) => number;

const MULTIPLIER = 1_664_525;
const INCREMENT = 1_013_904_223;
const MODULUS = 2 ** 32;

/** A linear congruential generator. `seed` is a non-negative 32-bit integer. */
export function createRandom(seed: number): Random {
  let state = seed;
  return (min, max) => {
    state = (state * MULTIPLIER + INCREMENT) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  };
}

export function pickElement<Element>(
  random: Random,
  elements: ArrayLike<Element>,
): Element {
  const element = elements[Math.floor(random(0, elements.length))];
  if (element === undefined) {
    throw new RangeError('elements must not be empty');
  }
  return element;
}
