import {createContext, useContext} from 'react';

/** Creates a context and a hook that throws when no provider is above it. */
export function createRequiredContext<Value>(contextName: string) {
  const Context = createContext<Value | null>(null);
  Context.displayName = contextName;

  function useRequiredContext(): Value {
    const value = useContext(Context);
    if (value === null) {
      throw new Error(`${contextName} has no provider above this component`);
    }
    return value;
  }

  return [Context, useRequiredContext] as const;
}
