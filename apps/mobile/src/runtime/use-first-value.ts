import { useState } from 'react';

/** Returns the first value that was neither null nor undefined, and ignores later ones. */
export function useFirstValue<Value extends object>(value: Value | null | undefined): Value | undefined {
  const [firstValue, setFirstValue] = useState<Value>();
  if (!firstValue && value) setFirstValue(value);
  return firstValue ?? value ?? undefined;
}
