export interface ChoiceOption<Value> {
  value: Value;
  label: string;
}

/** The props of a control that selects one of several options. */
export interface ChoiceProps<Value> {
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: NoInfer<Value>;
  onChange: (value: NoInfer<Value>) => void;
}

export function toOptions<Value extends string>(labelByValue: Record<Value, string>): ChoiceOption<Value>[] {
  return (Object.keys(labelByValue) as Value[]).map((value) => ({ value, label: labelByValue[value] }));
}
