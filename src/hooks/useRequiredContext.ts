import { useContext, type Context } from 'react';

export function useRequiredContext<Value>(context: Context<Value | null>): Value {
  const value = useContext(context);
  if (value === null) throw new Error('context value is null: render this component inside AppProviders');
  return value;
}
