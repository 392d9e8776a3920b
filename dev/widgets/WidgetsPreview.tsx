import { useState, type ReactElement } from 'react';
import type { BrowserServices } from '../browser/Device';
import { openHome } from '../preview/openHome';
import { useClockTime } from '../preview/useClockTime';
import { useFakeState } from '../preview/useFakeState';
import { parseSnapshot } from '../watch/core/parseSnapshot';
import type { WidgetFamily } from './CoolingContent';
import { resolveWidgetState } from './resolveWidgetState';
import { Widget } from './Widget';
import './widgets.css';

const FAMILIES: readonly WidgetFamily[] = ['small', 'lockScreen', 'medium'];

export function WidgetsPreview({
  services,
}: {
  readonly services: BrowserServices;
}): ReactElement {
  const { snapshot } = useFakeState(services.widgets);
  const [isBeforeLaunch, setIsBeforeLaunch] = useState(false);
  // The hook's time can be a second older than a new snapshot, so it only triggers redraws.
  useClockTime(services.clock);
  const state = resolveWidgetState(
    parseSnapshot(isBeforeLaunch ? null : snapshot),
    services.clock.now(),
  );
  return (
    <section aria-label="Widgets">
      <h2>Widgets</h2>
      <div className="widgets">
        {FAMILIES.map(family => (
          <Widget
            key={family}
            family={family}
            state={state}
            onPress={() => openHome(services)}
          />
        ))}
      </div>
      <label className="surface-toggle">
        <input
          type="checkbox"
          checked={isBeforeLaunch}
          onChange={event => setIsBeforeLaunch(event.target.checked)}
        />
        As before the first launch
      </label>
    </section>
  );
}
