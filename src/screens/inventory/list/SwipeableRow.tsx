import {memo, type ReactElement, useRef, useState} from 'react';
import {SwipeRow} from 'react-native-swipe-list-view';
import {ItemRow} from '../../../components/ItemRow';
import {SWIPE_BUTTON_WIDTH} from '../../../constants/layout';
import {useText} from '../../../context/LanguageContext';
import type {Highlighter} from '../../../types/inventory';
import type {Item, TakeKind} from '../../../types/stock';
import type {TakeRequest} from '../sheet/TakeSheet';
import {TAKE_KINDS} from '../takeKinds';
import {SwipeButtons} from './SwipeButtons';

const OPEN_OFFSET = -TAKE_KINDS.length * SWIPE_BUTTON_WIDTH;
/** A swipe that goes this far opens the sheet without a tap. */
const FULL_SWIPE_OFFSET = 1.4 * OPEN_OFFSET;
/** Less than this is a finger trembling on a tap or a scroll. */
const SWIPE_SLOP = 10;

export interface RowActions {
  onOpen: (itemId: string) => void;
  onTake: (request: TakeRequest) => void;
}

interface Props extends RowActions {
  item: Item;
  highlight: Highlighter;
  onSwipeStart: (row: SwipeRow<Item> | null) => void;
  setScrollEnabled: (enabled: boolean) => void;
}

function Row({
  item,
  highlight,
  onOpen,
  onTake,
  onSwipeStart,
  setScrollEnabled,
}: Props): ReactElement {
  const {take} = useText().item;
  const row = useRef<SwipeRow<Item>>(null);
  const [swiped, setSwiped] = useState(false);
  // A swipe with a mouse ends in a click.
  const justSwiped = useRef(false);

  function startTake(kind: TakeKind): void {
    // After the library has sent the row to where a swipe leaves it.
    setTimeout(() => row.current?.closeRow());
    onTake({item, kind});
  }

  function press(): void {
    if (!swiped) {
      onOpen(item.id);
    } else if (!justSwiped.current) {
      row.current?.closeRow();
    }
  }

  return (
    <SwipeRow
      ref={row}
      rightOpenValue={OPEN_OFFSET}
      swipeToOpenPercent={25}
      directionalDistanceChangeThreshold={SWIPE_SLOP}
      friction={12}
      tension={80}
      disableRightSwipe
      disableHiddenLayoutCalculation
      closeOnRowPress={false}
      setScrollEnabled={setScrollEnabled}
      swipeGestureBegan={() => {
        justSwiped.current = true;
        setSwiped(true);
        onSwipeStart(row.current);
      }}
      swipeGestureEnded={(_, {translateX}) => {
        if (translateX <= FULL_SWIPE_OFFSET) {
          startTake('use');
        }
      }}
      onRowOpen={() => setSwiped(true)}
      onRowDidClose={() => setSwiped(false)}>
      <SwipeButtons shown={swiped} onTake={startTake} />
      <ItemRow
        item={item}
        highlight={highlight}
        onPressIn={() => (justSwiped.current = false)}
        onPress={press}
        onLongPress={() => onTake({item, kind: 'use'})}
        accessibilityActions={TAKE_KINDS.map(name => ({
          name,
          label: take[name],
        }))}
        onAccessibilityAction={({nativeEvent}) =>
          onTake({item, kind: nativeEvent.actionName as TakeKind})
        }
      />
    </SwipeRow>
  );
}

export const SwipeableRow = memo(Row);
