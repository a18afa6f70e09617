import {
  type ReactElement,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import {
  FlatList,
  Keyboard,
  type ListRenderItem,
  StyleSheet,
} from 'react-native';
import type {SwipeRow} from 'react-native-swipe-list-view';
import {ADD_BUTTON_SIZE, SPACE} from '../../../constants/layout';
import type {Highlighter} from '../../../types/inventory';
import type {Item} from '../../../types/stock';
import {type RowActions, SwipeableRow} from './SwipeableRow';

const SCREENFUL = 9;
const TYPING_PAUSE_MS = 600;

interface Props extends RowActions {
  /** When this changes, the list starts again from its top. */
  filterKey: string;
  items: readonly Item[];
  highlight: Highlighter;
  header: ReactElement | null;
  empty: ReactElement;
}

/** Rows are kept by position, since filling one in costs less than making one. */
const positionOf = (_: Item, index: number): string => String(index);

export function ItemList({
  filterKey,
  items,
  highlight,
  header,
  empty,
  onOpen,
  onTake,
}: Props): ReactElement {
  const list = useRef<FlatList<Item>>(null);
  const swipedRow = useRef<SwipeRow<Item>>(null);
  const scrolled = useRef(false);
  const [scrollEnabled, setScrollEnabled] = useState(true);

  // While keys are coming, rows out of sight would only hold up the next one.
  const [settledKey, settle] = useState(filterKey);
  const shown = useMemo(
    () => (settledKey === filterKey ? items : items.slice(0, SCREENFUL)),
    [settledKey, filterKey, items],
  );
  useEffect(() => {
    if (scrolled.current) {
      list.current?.scrollToOffset({offset: 0, animated: false});
    }
    const timer = setTimeout(() => settle(filterKey), TYPING_PAUSE_MS);
    return () => {
      clearTimeout(timer);
      settle('');
    };
  }, [filterKey]);

  const onSwipeStart = useCallback((row: SwipeRow<Item> | null) => {
    if (row !== swipedRow.current) {
      swipedRow.current?.closeRow();
      swipedRow.current = row;
    }
  }, []);
  // An open row must not come to hold another item.
  useEffect(() => onSwipeStart(null), [items, onSwipeStart]);

  const renderItem = useCallback<ListRenderItem<Item>>(
    ({item}) => (
      <SwipeableRow
        item={item}
        highlight={highlight}
        onOpen={onOpen}
        onTake={onTake}
        onSwipeStart={onSwipeStart}
        setScrollEnabled={setScrollEnabled}
      />
    ),
    [highlight, onOpen, onTake, onSwipeStart],
  );

  return (
    <FlatList
      ref={list}
      testID="item-list"
      data={shown}
      keyExtractor={positionOf}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      initialNumToRender={SCREENFUL}
      windowSize={15}
      maxToRenderPerBatch={20}
      scrollEnabled={scrollEnabled}
      onScroll={({nativeEvent}) => {
        scrolled.current = nativeEvent.contentOffset.y > 0;
        if (scrolled.current) {
          settle(filterKey);
          onSwipeStart(null);
        }
      }}
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingBottom: ADD_BUTTON_SIZE + 2 * SPACE.lg},
});
