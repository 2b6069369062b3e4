import { createContext, useContext } from 'react';

/** Creates a context without a default value, and the hook that reads it. */
export function createRequiredContext<Value>(name: string) {
  const Context = createContext<Value | null>(null);
  function useValue(): Value {
    const value = useContext(Context);
    if (value === null) throw new Error(`No ${name} provider is mounted`);
    return value;
  }
  return [Context, useValue] as const;
}
