import {type ReactElement, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {SwipeListView} from 'react-native-swipe-list-view';
import {ItemRow} from '../../../components/ItemRow';
import {
  ADD_BUTTON_SIZE,
  SPACE,
  SWIPE_BUTTON_WIDTH,
} from '../../../constants/layout';
import {useText} from '../../../context/LanguageContext';
import type {Highlighter} from '../../../types/inventory';
import type {Item, TakeKind} from '../../../types/stock';
import {TAKE_KINDS} from '../takeKinds';
import {SwipeButtons} from './SwipeButtons';

const OPEN_OFFSET = -TAKE_KINDS.length * SWIPE_BUTTON_WIDTH;
/** A swipe that goes this far opens the sheet without a tap. */
const FULL_SWIPE_OFFSET = OPEN_OFFSET - SWIPE_BUTTON_WIDTH;
/** Less than this is a finger trembling on a tap or a scroll. */
const SWIPE_SLOP = 10;

interface Props {
  items: readonly Item[];
  highlight: Highlighter;
  header: ReactElement | null;
  empty: ReactElement;
  onOpen: (item: Item) => void;
  onTake: (item: Item, kind: TakeKind) => void;
}

export function ItemList({
  items,
  highlight,
  header,
  empty,
  onOpen,
  onTake,
}: Props): ReactElement {
  const {take} = useText().item;
  const list = useRef<SwipeListView<Item>>(null);
  // Only the row being swiped has its buttons, which halves the cost of a row.
  const [swipedId, setSwipedId] = useState<string | null>(null);
  // A swipe with a mouse ends in a click.
  const justSwiped = useRef(false);
  const actions = TAKE_KINDS.map(name => ({name, label: take[name]}));

  function startTake(item: Item, kind: TakeKind): void {
    list.current?.closeAllOpenRows();
    onTake(item, kind);
  }

  function press(item: Item): void {
    if (justSwiped.current) {
      return;
    }
    if (swipedId === item.id) {
      list.current?.closeAllOpenRows();
    } else {
      onOpen(item);
    }
  }

  return (
    <SwipeListView
      ref={list}
      testID="item-list"
      data={items}
      extraData={swipedId}
      keyExtractor={item => item.id}
      renderItem={({item}) => (
        <ItemRow
          item={item}
          highlight={highlight}
          onPressIn={() => (justSwiped.current = false)}
          onPress={() => press(item)}
          onLongPress={() => startTake(item, 'use')}
          accessibilityActions={actions}
          onAccessibilityAction={({nativeEvent}) =>
            startTake(item, nativeEvent.actionName as TakeKind)
          }
        />
      )}
      renderHiddenItem={({item}) =>
        item.id === swipedId ? (
          <SwipeButtons onTake={kind => startTake(item, kind)} />
        ) : (
          <View />
        )
      }
      swipeGestureBegan={id => {
        justSwiped.current = true;
        setSwipedId(id);
      }}
      swipeGestureEnded={(id, {translateX}) => {
        const item = items.find(it => it.id === id);
        if (item && translateX <= FULL_SWIPE_OFFSET) {
          onTake(item, 'use');
          // The row is about to be sent to its open position.
          setTimeout(() => list.current?.closeAllOpenRows());
        }
      }}
      onRowOpen={setSwipedId}
      onRowDidClose={id => setSwipedId(open => (open === id ? null : open))}
      rightOpenValue={OPEN_OFFSET}
      swipeToOpenPercent={25}
      directionalDistanceChangeThreshold={SWIPE_SLOP}
      friction={12}
      tension={80}
      disableRightSwipe
      disableHiddenLayoutCalculation
      closeOnRowBeginSwipe
      closeOnRowPress={false}
      initialNumToRender={10}
      windowSize={11}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingBottom: ADD_BUTTON_SIZE + 2 * SPACE.lg},
});
