import { useEffect, useRef, type RefObject } from 'react';
import type Svg from 'react-native-svg';

import type { Strokes } from './strokes';

/** Longer than the pen is lifted between two strokes. */
const PEN_AT_REST_MS = 600;

function exportPng(drawing: Svg | null): Promise<string> {
  return new Promise((resolve, reject) =>
    drawing?.toDataURL((png) =>
      png ? resolve(`data:image/png;base64,${png}`) : reject(new Error('The pad gave no picture.')),
    ),
  );
}

/** Gives the pad as a PNG `data:` URI. It is made once the pen rests, so that Complete seldom waits for it. */
export function useInkPicture(drawing: RefObject<Svg | null>, strokes: Strokes): () => Promise<string> {
  const ready = useRef<{ strokes: Strokes; png: string }>(undefined);
  useEffect(() => {
    if (strokes.length === 0) return;
    // If this fails, Complete tries again and says why.
    const prepare = (): Promise<unknown> =>
      exportPng(drawing.current).then(
        (png) => (ready.current = { strokes, png }),
        () => undefined,
      );
    const timer = setTimeout(prepare, PEN_AT_REST_MS);
    return () => clearTimeout(timer);
  }, [drawing, strokes]);
  return async () => (ready.current?.strokes === strokes ? ready.current.png : exportPng(drawing.current));
}
