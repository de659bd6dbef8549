import type { ConsultationState } from '@home-nursing/domain';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { ConsultationCard } from '@/src/components/consultations/ConsultationCard';
import { StateTabs } from '@/src/components/consultations/StateTabs';
import { LoadStatus, Placeholder, ScreenFrame } from '@/src/components/shared';
import { Column, gaps } from '@/src/design-system';
import { useConsultations } from '@/src/hooks/useConsultations';
import { useUnreadChats } from '@/src/hooks/useUnreadChats';
import { words } from '@/src/i18n/words';

const wording = words.conversations.consultation;

export default function ConsultationsScreen(): ReactElement {
  const [state, setState] = useState<ConsultationState>('waiting');
  const list = useConsultations(state);
  const unreadChats = useUnreadChats();

  return (
    <ScreenFrame title={wording.listTitle} scroll={false}>
      <FlatList
        data={list.data}
        keyExtractor={({ id }) => id}
        contentContainerStyle={styles.content}
        onEndReached={list.loadMore}
        ListHeaderComponent={
          <Column>
            <StateTabs chosen={state} onChoose={setState} />
            <LoadStatus of={list} />
          </Column>
        }
        ListEmptyComponent={
          list.data && <Placeholder icon="comments" title={wording.empty[state]} help={wording.emptyHelp[state]} />
        }
        renderItem={({ item }) => (
          <ConsultationCard
            consultation={item}
            unread={unreadChats.find(({ orderId }) => orderId === item.id)?.count}
          />
        )}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: gaps.lg, paddingHorizontal: gaps.gutter, paddingBottom: gaps.lg },
});
