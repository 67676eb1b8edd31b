import { type ReactElement, type ReactNode, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { ListCell } from '@app/components/ListCell';
import { SectionHeader } from '@app/components/ListSection';
import { useScreenScrollProps } from '@app/hooks/useScreenScrollProps';
import { SCREEN_MARGIN } from '@app/theme';

export interface ScreenListProps<Item> {
  items: readonly Item[];
  getKey(item: Item): string;
  renderRow(item: Item): ReactNode;
  /** Consecutive items with the same title share a card under that header. */
  getSectionTitle?(item: Item): string;
  header?: ReactNode;
  footer?: ReactElement;
  emptyState?: ReactElement;
  onRefresh?(): Promise<unknown>;
  onEndReached?(): void;
}

/** A virtualised list in the inset grouped style. */
export function ScreenList<Item>(props: ScreenListProps<Item>) {
  const { items, header, getSectionTitle, onRefresh } = props;
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList() {
    setIsRefreshing(true);
    await onRefresh?.();
    setIsRefreshing(false);
  }

  function renderItem({ item, index }: { item: Item; index: number }) {
    const title = getSectionTitle?.(item);
    const isInSameSection = (neighbour: Item | undefined) =>
      neighbour !== undefined && getSectionTitle?.(neighbour) === title;
    const isFirst = !isInSameSection(items[index - 1]);
    return (
      <View style={isFirst && index > 0 && styles.sectionStart}>
        {isFirst && title !== undefined && <SectionHeader title={title} />}
        <ListCell isFirst={isFirst} isLast={!isInSameSection(items[index + 1])}>
          {props.renderRow(item)}
        </ListCell>
      </View>
    );
  }

  return (
    <FlatList
      {...useScreenScrollProps()}
      data={items}
      keyExtractor={props.getKey}
      renderItem={renderItem}
      ListHeaderComponent={
        header ? <View style={styles.header}>{header}</View> : null
      }
      ListFooterComponent={props.footer}
      ListEmptyComponent={props.emptyState}
      refreshing={isRefreshing}
      onRefresh={onRefresh && refreshList}
      onEndReached={props.onEndReached}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 12, paddingBottom: 12 },
  sectionStart: { paddingTop: SCREEN_MARGIN },
});
