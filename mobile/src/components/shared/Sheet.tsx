import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, colors, gaps, Inline, radii, sizes } from '@/src/design-system';
import { words } from '@/src/i18n/words';

import { Button } from './Button';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet, open while it is rendered. It also asks our questions, since `Alert` does nothing on the web. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top + gaps.xxl }]}>
        <ScrollView
          style={styles.sheet}
          contentContainerStyle={[styles.body, { paddingBottom: insets.bottom + gaps.gutter }]}
          keyboardShouldPersistTaps="handled"
        >
          <Inline>
            <AppText fill variant="heading" role="heading">
              {title}
            </AppText>
            <Button iconOnly icon="close" variant="plain" label={words.common.close} onPress={onClose} />
          </Inline>
          {children}
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: colors.scrim },
  sheet: {
    flexGrow: 0,
    width: '100%',
    maxWidth: sizes.phoneColumn,
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
  },
  body: { padding: gaps.gutter, gap: gaps.md },
});
