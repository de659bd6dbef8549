import { useState } from 'react';

export interface Edits<Values> {
  /** Only the fields that she changed, so a refetch updates the rest and overwrites nothing of hers. */
  changes: Partial<Values>;
  /** False again when she has put everything back as it was. */
  isUnsaved: boolean;
  change: (fields: Partial<Values>) => void;
  /** Forgets these changes once they are saved, unless she has made more meanwhile. */
  settle: () => void;
}

export function useEdits<Values extends object>(saved: Values | undefined): Edits<Values> {
  const [changes, setChanges] = useState<Partial<Values>>({});
  return {
    changes,
    isUnsaved: JSON.stringify({ ...saved, ...changes }) !== JSON.stringify({ ...saved }),
    change: (fields) => setChanges((earlier) => ({ ...earlier, ...fields })),
    settle: () => setChanges((latest) => (latest === changes ? {} : latest)),
  };
}
