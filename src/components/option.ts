/** One choice of a pill group or picker. */
export interface Option<Value> {
  value: Value;
  label: string;
  /** Secondary text; only pickers show it. */
  detail?: string;
  disabledReason?: string;
}

export function createNumberOptions<Value extends number>(
  values: readonly Value[],
): Option<Value>[] {
  return values.map((value) => ({ value, label: String(value) }));
}
