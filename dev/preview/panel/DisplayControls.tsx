import type { ReactElement } from 'react';
import type { AddressParameters } from '../../browser/parameters';
import type { SetParameter } from '../useParameters';
import { Segments } from './Segments';

interface DisplayControlsProps {
  readonly parameters: AddressParameters;
  readonly onChange: SetParameter;
}

export function DisplayControls({
  parameters,
  onChange,
}: DisplayControlsProps): ReactElement {
  return (
    <section aria-label="Display">
      <h2>Display</h2>
      <Segments
        label="Theme"
        options={[
          ['system', 'System'],
          ['light', 'Light'],
          ['dark', 'Dark'],
        ]}
        value={parameters.theme}
        onSelect={selected => onChange('theme', selected)}
      />
      <Segments
        label="Text size"
        options={[
          [1, '100%'],
          [1.5, '150%'],
          [2, '200%'],
        ]}
        value={parameters.textScale}
        onSelect={selected => onChange('textScale', selected)}
      />
      <Segments
        label="Window"
        options={[
          ['small', 'Small'],
          ['phone', 'Phone'],
          ['tablet', 'Tablet'],
          ['wide', 'Wide'],
        ]}
        value={parameters.window}
        onSelect={selected => onChange('window', selected)}
      />
      <Segments
        label="Devices"
        options={[
          [false, 'One'],
          [true, 'Two'],
        ]}
        value={parameters.secondPhone}
        onSelect={selected => onChange('secondPhone', selected)}
      />
    </section>
  );
}
