import isEqual from 'fast-deep-equal';
import { useState } from 'react';

/** Returns the same instance for as long as `value` stays deeply equal. */
export function useStableValue<T extends object>(value: T): T {
  const [stableValue, setStableValue] = useState(value);
  if (isEqual(value, stableValue)) {
    return stableValue;
  }
  setStableValue(value);
  return value;
}
