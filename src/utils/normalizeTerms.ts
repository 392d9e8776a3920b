/** Returns the lowercase, unaccented words of `text`, separated by single spaces. */
export function normalizeTerms(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}
