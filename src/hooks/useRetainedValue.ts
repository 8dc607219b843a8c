import { useState } from 'react';

/** The last non-null `value`, so that a sheet keeps its content while it closes. */
export function useRetainedValue<Value>(value: Value | null): Value | null {
  const [retainedValue, setRetainedValue] = useState(value);
  if (value !== null && value !== retainedValue) {
    setRetainedValue(value);
  }
  return value ?? retainedValue;
}
