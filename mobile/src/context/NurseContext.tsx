import { createContext, use } from 'react';

export const NurseIdContext = createContext('');

export function useNurseId(): string {
  return use(NurseIdContext);
}
