import type { ThemeName } from './parameters';

const DARK_QUERY = '(prefers-color-scheme: dark)';
const matchBrowserMedia = window.matchMedia.bind(window);
const browserQuery = matchBrowserMedia(DARK_QUERY);
const overriddenQuery = matchBrowserMedia(DARK_QUERY);
let currentTheme: ThemeName = 'system';

function isDark(): boolean {
  return currentTheme === 'system'
    ? browserQuery.matches
    : currentTheme === 'dark';
}

export function setTheme(theme: ThemeName): void {
  currentTheme = theme;
  document.documentElement.style.colorScheme =
    theme === 'system' ? 'light dark' : theme;
  overriddenQuery.dispatchEvent(
    new MediaQueryListEvent('change', { media: DARK_QUERY, matches: isDark() }),
  );
}

/** Makes this window's colour scheme query follow `setTheme`, like a system setting. */
export function installColorScheme(theme: ThemeName): void {
  Object.defineProperty(overriddenQuery, 'matches', { get: isDark });
  overriddenQuery.addEventListener('change', event => {
    if (event.matches !== isDark()) {
      event.stopImmediatePropagation();
    }
  });
  window.matchMedia = query =>
    query === DARK_QUERY ? overriddenQuery : matchBrowserMedia(query);
  setTheme(theme);
}
