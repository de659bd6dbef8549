import { useCallback, useEffect, useRef, type RefObject } from 'react';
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

/** Stores a PNG `data:` URI on the phone, and gives its id. */
export type KeepPicture = (png: string) => Promise<string>;

/** Gives the id of the pad's picture. It is kept once the pen rests, so that Complete seldom waits for it. */
export function useKeptInk(drawing: RefObject<Svg | null>, strokes: Strokes, keep: KeepPicture): () => Promise<string> {
  const kept = useRef<{ strokes: Strokes; id: string }>(undefined);
  const keepInk = useCallback(async () => {
    if (kept.current?.strokes === strokes) return kept.current.id;
    const id = await keep(await exportPng(drawing.current));
    kept.current = { strokes, id };
    return id;
  }, [drawing, strokes, keep]);

  useEffect(() => {
    if (strokes.length === 0) return;
    // If this fails, Complete tries again and says why.
    const timer = setTimeout(() => keepInk().catch(() => undefined), PEN_AT_REST_MS);
    return () => clearTimeout(timer);
  }, [strokes, keepInk]);
  return keepInk;
}
