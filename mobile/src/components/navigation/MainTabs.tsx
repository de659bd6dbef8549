import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { UnreadMark } from '@/src/components/chat/UnreadMark';
import { Tappable } from '@/src/components/shared';
import { AppText, colors, gaps, Icon, Inline, radii, sizes } from '@/src/design-system';
import { useUnreadCounter } from '@/src/hooks/useUnreadChats';
import { words } from '@/src/i18n/words';

const TABS = [
  ['index', 'list-ul'],
  ['visits', 'medkit'],
  ['consultations', 'comments'],
  ['earnings', 'money'],
  ['me', 'user'],
] as const;

export function MainTabs({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const countUnread = useUnreadCounter();
  const unreadOn = (tab: string): number =>
    countUnread(({ kind }) => tab === (kind === 'visit' ? 'visits' : 'consultations'));
  return (
    <Inline wrap role="tablist" gap="none" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(([name, icon]) => {
        const isActive = state.routes[state.index]?.name === name;
        const color = isActive ? 'primary' : 'secondary';
        return (
          <Tappable
            key={name}
            role="tab"
            aria-label={words.conversations.chat.withUnread(words.common.tabs[name], unreadOn(name))}
            aria-selected={isActive}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.pill, isActive && styles.activePill]}>
              <Icon name={icon} size="iconLarge" color={color} />
              <UnreadMark count={unreadOn(name)} style={styles.unread} />
            </View>
            <AppText variant="caption" color={color}>
              {words.common.tabs[name]}
            </AppText>
          </Tappable>
        );
      })}
    </Inline>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.card, borderTopWidth: sizes.hairline, borderColor: colors.hairline },
  tab: { flexGrow: 1, minHeight: sizes.tabBar, alignItems: 'center', justifyContent: 'center' },
  pill: { paddingHorizontal: gaps.md, paddingVertical: gaps.xs, borderRadius: radii.pill },
  unread: { position: 'absolute', top: gaps.none, right: gaps.none },
  activePill: { backgroundColor: colors.primaryTint },
});
