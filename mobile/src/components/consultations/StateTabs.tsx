import { CONSULTATION_STATES, type ConsultationState } from '@home-nursing/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { UnreadMark } from '@/src/components/chat/UnreadMark';
import { Tappable } from '@/src/components/shared';
import { AppText, colors, gaps, Inline, radii } from '@/src/design-system';
import { words } from '@/src/i18n/words';

const { chat, consultation } = words.conversations;

interface StateTabsProps {
  chosen: ConsultationState;
  unread: Record<ConsultationState, number>;
  onChoose: (state: ConsultationState) => void;
}

export function StateTabs({ chosen, unread, onChoose }: StateTabsProps): ReactElement {
  return (
    <Inline wrap role="tablist" gap="none" style={styles.track}>
      {CONSULTATION_STATES.map((state) => (
        <Tappable
          key={state}
          role="tab"
          aria-label={chat.withUnread(consultation.state[state], unread[state])}
          aria-selected={state === chosen}
          onPress={() => onChoose(state)}
          style={[styles.tab, state === chosen && styles.chosen]}
        >
          <AppText variant="strong" color={state === chosen ? 'onPrimary' : 'primary'}>
            {consultation.state[state]}
          </AppText>
          {state !== chosen && <UnreadMark count={unread[state]} />}
        </Tappable>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.md, backgroundColor: colors.primaryTint },
  tab: {
    flexGrow: 1,
    flexDirection: 'row',
    gap: gaps.xs,
    paddingHorizontal: gaps.sm,
    borderRadius: radii.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  chosen: { backgroundColor: colors.primary },
});
