export type Options<Value> = readonly (readonly [value: Value, text: string])[];

export interface ChoiceProps<Value> {
  readonly label: string;
  readonly options: Options<Value>;
  /** Omitted when the options are actions rather than states. */
  readonly value?: Value;
  readonly onSelect: (value: NoInfer<Value>) => void;
}
