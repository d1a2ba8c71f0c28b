import { useContext, type Context } from 'react';

export function useProvided<Value>(context: Context<Value | null>, providerName: string): Value {
  const value = useContext(context);
  if (value === null) throw new Error(`This hook works only inside ${providerName}.`);
  return value;
}
