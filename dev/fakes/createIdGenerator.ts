export const ID_LENGTH = 21;

/** Returns a generator of ascending ids that start with `prefix` and have nanoid's length. */
export function createIdGenerator(prefix: string): () => string {
  let idCount = 0;
  return () => {
    idCount += 1;
    return prefix + String(idCount).padStart(ID_LENGTH - prefix.length, '0');
  };
}
