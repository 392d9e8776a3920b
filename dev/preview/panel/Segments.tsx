import type { ReactElement } from 'react';
import type { ChoiceProps } from './ChoiceProps';

export function Segments<const Value>({
  label,
  options,
  value,
  onSelect,
}: ChoiceProps<Value>): ReactElement {
  return (
    <div className="control" role="group" aria-label={label}>
      <span>{label}</span>
      <div className={value === undefined ? 'actions' : 'segments'}>
        {options.map(([option, text]) => (
          <button
            key={text}
            aria-pressed={value === undefined ? undefined : option === value}
            onClick={() => onSelect(option)}
          >
            {text}
          </button>
        ))}
      </div>
    </div>
  );
}
