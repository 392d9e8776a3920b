import { useEffect, useReducer, type ReactElement } from 'react';
import { selectFormatter } from '../../src/store/selectors/environmentSelectors';
import type { Device } from '../browser/Device';
import { useClockTime } from '../preview/useClockTime';
import { useFakeState } from '../preview/useFakeState';
import { SENDING_DURATION_MS } from './core/resolveScreen';
import type { FakeWatch } from './FakeWatch';
import { getWatchPage } from './getWatchPage';
import { WatchItemList } from './WatchItemList';
import { WatchPageView } from './WatchPageView';

interface WatchFaceProps {
  readonly watch: FakeWatch;
  readonly phone: Device;
}

export function WatchFace({ watch, phone }: WatchFaceProps): ReactElement {
  const { clock, createId } = phone.services;
  const now = useClockTime(clock);
  const { route } = useFakeState(watch);
  const [, redrawScreen] = useReducer(
    (redrawCount: number) => redrawCount + 1,
    0,
  );
  useEffect(() => {
    const timer = setTimeout(redrawScreen, SENDING_DURATION_MS);
    return () => clearTimeout(timer);
  }, [route]);
  const screen = watch.getScreen();
  const formatter = selectFormatter(phone.runtime.store.getState());

  return (
    <div className="watch-face" role="group" aria-label="Watch screen">
      {screen.name === 'itemList' ? (
        <WatchItemList
          rows={screen.rows}
          onSelect={itemId =>
            watch.dispatchAction({ type: 'selectItem', itemId })
          }
        />
      ) : (
        <WatchPageView
          key={screen.name}
          page={getWatchPage(screen, now, formatter)}
          onPress={type => watch.dispatchAction({ type, useId: createId() })}
        />
      )}
    </div>
  );
}
