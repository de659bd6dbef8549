import type { ErrorCode } from '@home-nursing/domain';
import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import { Button } from '@/src/components/shared';
import { AppText, colors, Inline, radii, sizes } from '@/src/design-system';
import { useKeptImage } from '@/src/hooks/useKeptImage';
import { words } from '@/src/i18n/words';
import { settleRefused, type Unsent } from '@/src/services/chat/unsentMessages';

import { ChatBubble } from './ChatBubble';

const { chat } = words.conversations;

/** Sending again would meet each of these again. */
const REASONS: Partial<Record<ErrorCode, string>> = {
  out_of_order: chat.notSentEnded,
  bad_image: chat.notSentBadImage,
  too_many_photos: chat.notSentFull,
};

function WaitingPicture({ name }: { name: string }): ReactElement {
  const uri = useKeptImage(name);
  return (
    <Image
      accessibilityIgnoresInvertColors
      alt={chat.picture}
      source={uri ? { uri } : undefined}
      style={styles.picture}
    />
  );
}

export function UnsentBubble({ message: { id, text, image, refusal } }: { message: Unsent }): ReactElement {
  return (
    <ChatBubble own text={text} picture={image && <WaitingPicture name={image.name} />}>
      <AppText variant="caption" color={refusal ? 'danger' : 'secondary'} aria-live="polite">
        {refusal ? (REASONS[refusal] ?? chat.notSent) : chat.sending}
      </AppText>
      {refusal && (
        <Inline wrap gap="sm" justify="flex-end">
          {!REASONS[refusal] && (
            <Button variant="secondary" label={words.common.retry} onPress={() => void settleRefused(id, 'retry')} />
          )}
          <Button variant="secondary" label={chat.remove} onPress={() => void settleRefused(id, 'discard')} />
        </Inline>
      )}
    </ChatBubble>
  );
}

const styles = StyleSheet.create({
  picture: { width: sizes.figure, height: sizes.figure, borderRadius: radii.lg, backgroundColor: colors.hairline },
});
