import { useEffect, useState } from 'react';

import { keptImages } from '@/src/services/files/keptImages';

/** A URI for one of the app's private images: undefined while it is read, and null when it isn't on this phone. */
export function useKeptImage(name: string): string | null | undefined {
  const [found, setFound] = useState<{ name: string; uri: string | null }>();
  useEffect(() => {
    let wanted = true;
    void keptImages
      .uriOf(name)
      .catch(() => null)
      .then((uri) => wanted && setFound({ name, uri }));
    return () => {
      wanted = false;
    };
  }, [name]);
  return found?.name === name ? found.uri : undefined;
}
