import { useReducer, type ReactElement } from 'react';
import type { FakeStorage, WriteFailureMode } from '../../fakes/FakeStorage';
import type { Options } from './ChoiceProps';
import { Select } from './Select';

interface StorageControlProps {
  readonly storage: FakeStorage;
}

const MODES: Options<WriteFailureMode | null> = [
  [null, 'Working'],
  ['throw', 'Writes fail'],
  ['drop', 'Writes are silently lost'],
  ['truncate', 'Writes are cut short'],
];

export function StorageControl({ storage }: StorageControlProps): ReactElement {
  const [, forceRender] = useReducer(
    (renderCount: number) => renderCount + 1,
    0,
  );

  function selectMode(mode: WriteFailureMode | null): void {
    if (mode === null) {
      storage.clearFailures();
    } else {
      storage.failWritesFrom(1, mode);
    }
    forceRender();
  }

  return (
    <Select
      label="Storage"
      options={MODES}
      value={storage.getNextWriteFailure()}
      onSelect={selectMode}
    />
  );
}
