import { useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { gaps } from '@/src/design-system';
import type { Chat } from '@/src/hooks/useChat';
import { words } from '@/src/i18n/words';
import { testIds } from '@/src/testing/testIds';

import { MessageBubble } from './MessageBubble';
import { UnsentBubble } from './UnsentBubble';

function BetweenMessages(): ReactElement {
  return <View style={styles.between} />;
}

/** Inverted, so that it opens on the latest message and stays there when the keyboard comes up. */
export function MessageList({ lines }: Pick<Chat, 'lines'>): ReactElement {
  const latestFirst = useMemo(() => [...lines].reverse(), [lines]);
  return (
    <FlatList
      inverted
      role="log"
      tabIndex={0}
      aria-label={words.conversations.chat.messages}
      testID={testIds.messages}
      data={latestFirst}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={BetweenMessages}
      renderItem={({ item }) => ('sender' in item ? <MessageBubble message={item} /> : <UnsentBubble message={item} />)}
    />
  );
}

const styles = StyleSheet.create({
  between: { height: gaps.md },
  content: { paddingHorizontal: gaps.gutter, paddingVertical: gaps.md },
});
