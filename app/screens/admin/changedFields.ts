/** Sending only these leaves another administrator's edits to the rest in place. */
export function changedFields<Values extends object>(
  initial: Partial<Values>,
  values: Values
): Partial<Values> {
  const changed: Partial<Values> = {};
  for (const name in values) {
    if (JSON.stringify(values[name]) !== JSON.stringify(initial[name]))
      changed[name] = values[name];
  }
  return changed;
}
