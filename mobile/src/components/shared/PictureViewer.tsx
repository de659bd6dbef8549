// Left out of this folder's index, so that only screens with pictures load the gesture library.
import { useMemo, useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { Modal, StyleSheet, View, type ImageStyle } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, colors, Column, gaps, Inline } from '@/src/design-system';
import { words } from '@/src/i18n/words';
import { MAX_SCALE, movedBy, scaledBy, WHOLE, type Size } from '@/src/utils/zoom';

import { Button } from './Button';
import { ProtectedImage } from './ProtectedImage';

const { common } = words;

interface PictureViewerProps {
  title: string;
  onClose: () => void;
  /** Draws the picture with this look, wherever it is kept. */
  renderPicture: (look: { resizeMode: 'contain'; style: ImageStyle }) => ReactNode;
  /** Under the zoom buttons, such as Remove. */
  footer?: ReactNode;
}

/** A picture on the whole screen, open while it is rendered. Buttons zoom too, since a pinch needs two bare fingers. */
export function PictureViewer({ title, onClose, renderPicture, footer }: PictureViewerProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [frame, setFrame] = useState<Size>({ width: 0, height: 0 });
  const [zoom, setZoom] = useState(WHOLE);
  const gesture = useMemo(
    () =>
      Gesture.Simultaneous(
        Gesture.Pinch()
          .runOnJS(true)
          .onChange(({ scaleChange }) => setZoom((last) => scaledBy(last, scaleChange, frame))),
        Gesture.Pan()
          .runOnJS(true)
          .averageTouches(true)
          .onChange(({ changeX, changeY }) => setZoom((last) => movedBy(last, changeX, changeY, frame))),
      ),
    [frame],
  );
  const transform = [{ translateX: zoom.x }, { translateY: zoom.y }, { scale: zoom.scale }];
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      <GestureHandlerRootView style={[styles.ground, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <Inline padding="md">
          <AppText fill variant="heading" role="heading">
            {title}
          </AppText>
          <Button iconOnly icon="close" variant="secondary" label={common.close} onPress={onClose} />
        </Inline>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
            <View style={[StyleSheet.absoluteFill, { transform }]}>
              {renderPicture({ resizeMode: 'contain', style: styles.picture })}
            </View>
          </View>
        </GestureDetector>
        <Column gap="sm" padding="md">
          <Inline wrap gap="sm">
            <Button
              fill
              variant="secondary"
              icon="search-minus"
              label={common.zoomOut}
              disabled={zoom.scale <= WHOLE.scale}
              onPress={() => setZoom(scaledBy(zoom, 1 / 2, frame))}
            />
            <Button
              fill
              variant="secondary"
              icon="search-plus"
              label={common.zoomIn}
              disabled={zoom.scale >= MAX_SCALE}
              onPress={() => setZoom(scaledBy(zoom, 2, frame))}
            />
          </Inline>
          {footer}
        </Column>
      </GestureHandlerRootView>
    </Modal>
  );
}

/** A picture on the server that opens in the viewer when tapped. */
export function EnlargeableImage(props: Omit<ComponentProps<typeof ProtectedImage>, 'onPress'>): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ProtectedImage {...props} onPress={() => setOpen(true)} />
      {isOpen && (
        <PictureViewer
          title={props.label}
          onClose={() => setOpen(false)}
          renderPicture={(look) => <ProtectedImage path={props.path} label={props.label} {...look} />}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: colors.card },
  frame: { flex: 1, overflow: 'hidden', backgroundColor: colors.ink },
  picture: { width: '100%', height: '100%', borderRadius: gaps.none, backgroundColor: colors.ink },
});
