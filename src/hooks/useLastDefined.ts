import { useState } from 'react';

/** Keeps a form mounted, with its input, when a colleague deletes the record that it edits. */
export function useLastDefined<Value>(value: Value | undefined): Value | undefined {
  const [lastValue, setLastValue] = useState(value);
  if (value !== undefined && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}
