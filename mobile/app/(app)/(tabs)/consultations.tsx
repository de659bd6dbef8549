import type { ConsultationState } from '@home-nursing/domain';
import { useState, type ReactElement } from 'react';

import { ConsultationCard } from '@/src/components/consultations/ConsultationCard';
import { StateTabs } from '@/src/components/consultations/StateTabs';
import { PagedList, Placeholder, ScreenFrame } from '@/src/components/shared';
import { useConsultations } from '@/src/hooks/useConsultations';
import { usePullToRefresh } from '@/src/hooks/usePullToRefresh';
import { useUnreadCounter } from '@/src/hooks/useUnreadChats';
import { words } from '@/src/i18n/words';
import { refreshConversations } from '@/src/services/consultations';

const wording = words.conversations.consultation;

export default function ConsultationsScreen(): ReactElement {
  const [chosen, choose] = useState<ConsultationState>();
  const waiting = useConsultations('waiting').data;
  const active = useConsultations('active').data;
  // Until she picks a tab, an empty Waiting doesn't hide the consultation that she is in the middle of.
  const state = chosen ?? (waiting?.length === 0 && active?.length ? 'active' : 'waiting');
  const list = useConsultations(state);
  const pull = usePullToRefresh(refreshConversations);
  const countUnread = useUnreadCounter();
  const unreadIn = (shown: { id: string }[] = []): number =>
    countUnread(({ orderId }) => shown.some(({ id }) => id === orderId));

  return (
    <ScreenFrame title={wording.listTitle} scroll={false}>
      <PagedList
        of={list}
        pull={pull}
        controls={
          <StateTabs
            chosen={state}
            unread={{ waiting: unreadIn(waiting), active: unreadIn(active), closed: 0 }}
            onChoose={choose}
          />
        }
        empty={<Placeholder icon="comments" title={wording.empty[state]} help={wording.emptyHelp[state]} />}
        renderItem={(item) => <ConsultationCard consultation={item} unread={unreadIn([item])} />}
      />
    </ScreenFrame>
  );
}
