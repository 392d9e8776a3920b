import type { ReactElement } from 'react';
import { Switch } from 'react-native-paper';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  /** Also the switch's accessible name. */
  readonly title: string;
  readonly subtitle?: string;
  readonly icon?: IconName;
  readonly isOn: boolean;
  readonly isDisabled?: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({
  isOn,
  isDisabled = false,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={isOn}
          disabled={isDisabled}
          onValueChange={onChange}
        />
      }
    />
  );
}
