/** Returns `values` without `value` when it has it, and with it otherwise. */
export function toggleValue(values, value) {
  return values.includes(value)
    ? values.filter(other => other !== value)
    : [...values, value];
}
