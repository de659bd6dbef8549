import { useState } from 'react';

export interface Edits<Values> {
  /** Only the fields that she changed, so a refetch updates the rest and overwrites nothing of hers. */
  changes: Partial<Values>;
  isUnsaved: boolean;
  change: (fields: Partial<Values>) => void;
  /** Forgets these changes once they are saved, unless she has made more meanwhile. */
  settle: () => void;
}

export function useEdits<Values>(): Edits<Values> {
  const [changes, setChanges] = useState<Partial<Values>>({});
  return {
    changes,
    isUnsaved: Object.keys(changes).length > 0,
    change: (fields) => setChanges((earlier) => ({ ...earlier, ...fields })),
    settle: () => setChanges((latest) => (latest === changes ? {} : latest)),
  };
}
