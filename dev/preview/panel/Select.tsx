import type { ChangeEvent, ReactElement } from 'react';
import type { ChoiceProps } from './ChoiceProps';

export function Select<const Value>({
  label,
  options,
  value,
  onSelect,
}: ChoiceProps<Value>): ReactElement {
  function handleChange(event: ChangeEvent<HTMLSelectElement>): void {
    const selected = options[event.target.selectedIndex];
    if (selected !== undefined) {
      onSelect(selected[0]);
    }
  }

  return (
    <label className="control">
      <span>{label}</span>
      <select value={String(value)} onChange={handleChange}>
        {options.map(([option, text]) => (
          <option key={text} value={String(option)}>
            {text}
          </option>
        ))}
      </select>
    </label>
  );
}
