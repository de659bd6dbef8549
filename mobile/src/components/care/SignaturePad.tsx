import { useImperativeHandle, useMemo, useRef, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Svg, { Path, Rect } from 'react-native-svg';

import { AppText, colors, gaps, radii, sizes } from '@/src/design-system';
import { care } from '@/src/i18n/wording/care';
import { testIds } from '@/src/testing/testIds';

import { judgeInk, keptOnPad, pathOf, type InkVerdict, type PadPoint, type PadSize, type Strokes } from './strokes';
import { useKeptInk, type KeepPicture } from './useKeptInk';

/** On a short screen, the rest is for what they sign for. */
const SHARE_OF_SCREEN = 0.24;
const NAME_MAX_SCALE = 1.4;

export interface SignaturePadHandle {
  judge: () => InkVerdict;
  /** Gives the id of its picture, once that is on the phone. */
  keepInk: () => Promise<string>;
  clear: () => void;
}

interface SignaturePadProps {
  ref: Ref<SignaturePadHandle>;
  signerName: string;
  /** Why what is on the pad won't do. It shows on the pad, and takes no room. */
  problem: string | null;
  onStroke: () => void;
  keepPicture: KeepPicture;
}

export function SignaturePad({ ref, signerName, problem, onStroke, keepPicture }: SignaturePadProps): ReactElement {
  const height = Math.min(sizes.map, Math.round(useWindowDimensions().height * SHARE_OF_SCREEN));
  const drawing = useRef<Svg>(null);
  const [strokes, setStrokes] = useState<Strokes>([]);
  const [size, setSize] = useState<PadSize>({ width: sizes.phoneColumn, height: sizes.map });
  const keepInk = useKeptInk(drawing, strokes, keepPicture);

  useImperativeHandle(ref, () => ({
    judge: () => judgeInk(strokes, size),
    keepInk,
    clear: () => setStrokes([]),
  }));

  const pen = useMemo(() => {
    const extend = (point: PadPoint): void =>
      setStrokes((drawn) => [...drawn.slice(0, -1), [...(drawn.at(-1) ?? []), keptOnPad(point, size)]]);
    return Gesture.Pan()
      .withTestId(testIds.signaturePad)
      .runOnJS(true)
      .minDistance(0)
      .maxPointers(1)
      .onBegin((point) => {
        setStrokes((drawn) => [...drawn, [keptOnPad(point, size)]]);
        onStroke();
      })
      .onStart(extend)
      .onUpdate(extend);
  }, [size, onStroke]);

  return (
    <GestureHandlerRootView style={[styles.frame, problem !== null && styles.refused]}>
      <GestureDetector gesture={pen}>
        <View
          accessible
          role="img"
          aria-label={care.pad}
          testID={testIds.signaturePad}
          collapsable={false}
          style={{ height }}
          onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
        >
          <Svg ref={drawing} width="100%" height="100%">
            <Rect width="100%" height="100%" fill={colors.card} />
            <Path
              d={pathOf(strokes)}
              fill="none"
              stroke={colors.ink}
              strokeWidth={sizes.edge}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
        </View>
      </GestureDetector>
      <View style={[styles.invitation, { height }]}>
        {problem ? (
          <AppText role="alert" variant="strong" color="danger" align="center">
            {problem}
          </AppText>
        ) : (
          strokes.length === 0 && (
            <AppText color="secondary" align="center">
              {care.signHere}
            </AppText>
          )
        )}
      </View>
      <AppText variant="caption" color="secondary" align="center" maxScale={NAME_MAX_SCALE} style={styles.nameLine}>
        {signerName}
      </AppText>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: sizes.outline, borderColor: colors.outline, borderRadius: radii.md, overflow: 'hidden' },
  invitation: {
    position: 'absolute',
    width: '100%',
    justifyContent: 'center',
    padding: gaps.md,
    pointerEvents: 'none',
  },
  refused: { borderColor: colors.danger },
  nameLine: { padding: gaps.xs, borderTopWidth: sizes.hairline, borderColor: colors.hairline },
});
