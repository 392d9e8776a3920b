import type { ReactElement } from 'react';
import { StatusIcon, type StatusIconName } from '../watch/StatusIcon';
import { CoolingContent, type WidgetFamily } from './CoolingContent';
import type { IdleStateName, WidgetState } from './resolveWidgetState';

interface WidgetProps {
  readonly family: WidgetFamily;
  readonly state: WidgetState;
  onPress(): void;
}

interface IdleContent {
  readonly icon: StatusIconName;
  readonly title: string;
  readonly body: string;
}

const FAMILY_NAMES: Record<WidgetFamily, string> = {
  small: 'Small widget',
  medium: 'Medium widget',
  lockScreen: 'Lock Screen widget',
};

const IDLE_CONTENT: Record<IdleStateName, IdleContent> = {
  noSnapshot: { icon: 'gauge', title: 'Open Bide', body: 'Tap to get started' },
  locked: {
    icon: 'lock',
    title: 'Widgets need Plus',
    body: 'Tap to open Bide',
  },
  noItems: {
    icon: 'plus',
    title: 'No cooldowns yet',
    body: 'Tap to add an item',
  },
  nothingCooling: {
    icon: 'check',
    title: 'All ready',
    body: 'Nothing is cooling',
  },
};

function describeState(state: WidgetState, family: WidgetFamily): string {
  if (state.name !== 'cooling') {
    const { title, body } = IDLE_CONTENT[state.name];
    return `${title}. ${body}`;
  }
  const shownCountdowns =
    family === 'medium' ? state.countdowns : state.countdowns.slice(0, 1);
  return shownCountdowns
    .map(({ item, spokenText }) => `${item.name}, ${spokenText} left`)
    .join('. ');
}

function renderIdleContent(
  { icon, title, body }: IdleContent,
  family: WidgetFamily,
): ReactElement {
  return (
    <span className={family === 'lockScreen' ? 'widget-row' : 'widget-column'}>
      <StatusIcon name={icon} />
      <strong>{title}</strong>
      <small>{body}</small>
    </span>
  );
}

export function Widget({ family, state, onPress }: WidgetProps): ReactElement {
  return (
    <button
      className="widget"
      data-family={family}
      aria-label={`${FAMILY_NAMES[family]}: ${describeState(state, family)}`}
      onClick={onPress}
    >
      {state.name === 'cooling' ? (
        <CoolingContent family={family} countdowns={state.countdowns} />
      ) : (
        renderIdleContent(IDLE_CONTENT[state.name], family)
      )}
    </button>
  );
}
