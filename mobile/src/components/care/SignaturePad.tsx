import { useImperativeHandle, useMemo, useRef, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Svg, { Path, Rect } from 'react-native-svg';

import { colors, radii, sizes } from '@/src/design-system';
import { care } from '@/src/i18n/wording/care';
import { testIds } from '@/src/testing/testIds';

import { judgeInk, keptOnPad, pathOf, type InkVerdict, type PadPoint, type PadSize, type Strokes } from './strokes';

export interface SignaturePadHandle {
  judge: () => InkVerdict;
  /** A PNG as a `data:` URI. */
  toPicture: () => Promise<string>;
  clear: () => void;
}

interface SignaturePadProps {
  ref: Ref<SignaturePadHandle>;
  onStroke: () => void;
}

export function SignaturePad({ ref, onStroke }: SignaturePadProps): ReactElement {
  const drawing = useRef<Svg>(null);
  const [strokes, setStrokes] = useState<Strokes>([]);
  const [size, setSize] = useState<PadSize>({ width: sizes.phoneColumn, height: sizes.map });

  useImperativeHandle(ref, () => ({
    judge: () => judgeInk(strokes, size),
    toPicture: () =>
      new Promise((resolve, reject) =>
        drawing.current?.toDataURL((png) =>
          png ? resolve(`data:image/png;base64,${png}`) : reject(new Error('The pad gave no picture.')),
        ),
      ),
    clear: () => setStrokes([]),
  }));

  const pen = useMemo(() => {
    const extend = (point: PadPoint): void =>
      setStrokes((drawn) => [...drawn.slice(0, -1), [...(drawn.at(-1) ?? []), keptOnPad(point, size)]]);
    return (
      Gesture.Pan()
        .withTestId(testIds.signaturePad)
        .runOnJS(true)
        // Taking the touch at once keeps the screen from scrolling under the pen.
        .minDistance(0)
        .maxPointers(1)
        .onBegin((point) => {
          setStrokes((drawn) => [...drawn, [keptOnPad(point, size)]]);
          onStroke();
        })
        .onStart(extend)
        .onUpdate(extend)
    );
  }, [size, onStroke]);

  return (
    <GestureHandlerRootView style={styles.frame}>
      <GestureDetector gesture={pen}>
        <View
          accessible
          role="img"
          aria-label={care.pad}
          testID={testIds.signaturePad}
          collapsable={false}
          style={styles.pad}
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
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: sizes.outline, borderColor: colors.outline, borderRadius: radii.md, overflow: 'hidden' },
  pad: { height: sizes.map },
});
