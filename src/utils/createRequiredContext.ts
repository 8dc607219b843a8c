import { createContext, useContext } from 'react';

/** Creates a context and a hook that throws when it is used outside the context's provider. */
export function createRequiredContext<Value>(name: string) {
  const Context = createContext<Value | null>(null);
  Context.displayName = name;

  function useRequiredContext(): Value {
    const value = useContext(Context);
    if (value === null) {
      throw new Error(`${name} has no provider above this component`);
    }
    return value;
  }

  return [Context, useRequiredContext] as const;
}
