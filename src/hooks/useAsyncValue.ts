import { useEffect, useState } from 'react';

type Outcome<Value> = { value: Value } | { error: unknown };

/** Returns null until `load` resolves. A rejection goes to the nearest error boundary. */
export function useAsyncValue<Value>(load: () => Promise<Value>): Value | null {
  const [outcome, setOutcome] = useState<Outcome<Value> | null>(null);

  useEffect(() => {
    let isCurrent = true;
    load().then(
      value => isCurrent && setOutcome({ value }),
      (error: unknown) => isCurrent && setOutcome({ error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load]);

  if (outcome && 'error' in outcome) {
    throw outcome.error;
  }
  return outcome && outcome.value;
}
