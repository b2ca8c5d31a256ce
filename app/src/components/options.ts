/** The props of a control that selects one of several values. */
export interface SelectionProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}
