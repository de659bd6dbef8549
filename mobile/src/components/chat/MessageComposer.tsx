import { LIMITS } from '@home-nursing/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { Button, Notice } from '@/src/components/shared';
import { colors, Column, gaps, Inline, radii, sizes, textStyles } from '@/src/design-system';
import { useComposer } from '@/src/hooks/useComposer';
import { describeFailure } from '@/src/i18n/failures';
import { words } from '@/src/i18n/words';
import type { PhotoSource } from '@/src/services/photos';

const { chat } = words.conversations;
/** For the web. A phone's field does this by itself. */
const GROWS_WITH_TEXT: object = { fieldSizing: 'content' };

export function MessageComposer({ orderId }: { orderId: string }): ReactElement {
  const { text, setText, send, sendPicture, isPreparingPicture, failure } = useComposer(orderId);
  const [isChoosingSource, setChoosingSource] = useState(false);

  function choose(source: PhotoSource): void {
    setChoosingSource(false);
    sendPicture(source);
  }

  return (
    <Column gap="sm">
      {failure ? <Notice tone="danger" text={describeFailure(failure)} /> : null}
      {/* Not a sheet: iOS won't present its picker while a modal is closing. */}
      {isChoosingSource && (
        <Inline wrap gap="sm">
          <Button fill variant="secondary" icon="camera" label={chat.takePhoto} onPress={() => choose('camera')} />
          <Button
            fill
            variant="secondary"
            icon="picture-o"
            label={chat.choosePhoto}
            onPress={() => choose('library')}
          />
        </Inline>
      )}
      <Inline gap="sm" align="flex-end">
        <Button
          iconOnly
          variant="secondary"
          icon={isChoosingSource ? 'close' : 'camera'}
          label={isChoosingSource ? words.common.close : chat.addPicture}
          busy={isPreparingPicture}
          onPress={() => setChoosingSource(!isChoosingSource)}
        />
        <TextInput
          multiline
          accessibilityLabel={chat.message}
          accessibilityHint={chat.messageHint}
          placeholder={chat.message}
          placeholderTextColor={colors.placeholder}
          maxLength={LIMITS.noteLength}
          value={text}
          onChangeText={setText}
          style={[styles.input, GROWS_WITH_TEXT]}
        />
        <Button iconOnly icon="send" label={chat.send} disabled={!text.trim()} onPress={send} />
      </Inline>
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    ...textStyles.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target,
    maxHeight: sizes.textArea,
    padding: gaps.md,
    borderRadius: radii.xl,
    borderWidth: sizes.hairline,
    borderColor: colors.outline,
    color: colors.ink,
  },
});
