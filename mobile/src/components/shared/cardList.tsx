import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { gaps } from '@/src/design-system';

import { screenBody } from './ScreenFrame';

const styles = StyleSheet.create({
  body: { ...screenBody, gap: gaps.none },
  between: { height: gaps.lg },
  header: { paddingBottom: gaps.lg },
});

const BetweenCards = memo(function BetweenCards(): ReactElement {
  return <View style={styles.between} />;
});

/**
 * The props that space a `FlatList` of cards. The space must be part of each cell: the list finds no cell at an offset
 * that falls in a `gap`, and can then draw nothing at all.
 */
export const cardList = {
  contentContainerStyle: styles.body,
  ItemSeparatorComponent: BetweenCards,
  ListHeaderComponentStyle: styles.header,
  onEndReachedThreshold: 2,
};
