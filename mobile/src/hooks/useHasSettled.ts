import { useEffect, useState } from 'react';

/** False at first and after each change of the value, until it has stayed the same for `ms`. */
export function useHasSettled(value: unknown, ms: number): boolean {
  const [settled, setSettled] = useState<{ value: unknown }>();
  useEffect(() => {
    const timer = setTimeout(() => setSettled({ value }), ms);
    return () => clearTimeout(timer);
  }, [value, ms]);
  return settled !== undefined && settled.value === value;
}
