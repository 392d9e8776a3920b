import type { ReactElement } from 'react';

const DISC = 'M12 1a11 11 0 1 0 0 22a11 11 0 0 0 0-22z';

/** Inner subpaths are cut out of the outer one. */
const ICON_PATHS = {
  check: `${DISC}M5.4 12.4L7 10.8l3.2 3.2L17 7.2l1.6 1.6l-8.4 8.4z`,
  plus: `${DISC}M11 6.5h2V11h4.5v2H13v4.5h-2V13H6.5v-2H11z`,
  alert: `${DISC}M10.9 6h2.2v8h-2.2zM10.9 15.8h2.2V18h-2.2z`,
  gauge:
    'M12 1A11 11 0 1 1 1 12a1.6 1.6 0 0 1 3.2 0A7.8 7.8 0 1 0 12 4.2A1.6 1.6 0 0 1 12 1z',
  phone:
    'M7 1h10a2 2 0 0 1 2 2v18a2 2 0 0 1-2 2H7a2 2 0 0 1-2-2V3a2 2 0 0 1 2-2zM7 4.5v15h10v-15zM11 7.5h2v5h2.8L12 16.5l-3.8-4H11z',
  lock: 'M7 9V6.5a5 5 0 0 1 10 0V9h1a2 2 0 0 1 2 2v9.5a2 2 0 0 1-2 2H6a2 2 0 0 1-2-2V11a2 2 0 0 1 2-2zM9 9h6V6.5a3 3 0 0 0-6 0zM12 13.8a2 2 0 1 0 0 4a2 2 0 0 0 0-4z',
} as const;

const SUCCESS_COLOR = 'light-dark(#047857, #6ee7b7)';

export type StatusIconName = keyof typeof ICON_PATHS;

export function StatusIcon({
  name,
}: {
  readonly name: StatusIconName;
}): ReactElement {
  const fill = name === 'check' ? SUCCESS_COLOR : 'var(--accent)';
  return (
    <svg
      className="status-icon"
      viewBox="0 0 24 24"
      style={{ fill }}
      aria-hidden
    >
      <path d={ICON_PATHS[name]} fillRule="evenodd" />
    </svg>
  );
}
