import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Chip} from '../../components/Chip';
import {ChipRow} from '../../components/ChipRow';
import {SPACE} from '../../constants/layout';
import {useText} from '../../context/LanguageContext';
import {useActiveItem} from '../../context/useActiveItem';
import type {CardLine, ChatMessage, LotView} from '../../types/chat';
import {AnswerChips} from './AnswerChips';
import {LotCard} from './LotCard';
import {LotPanel} from './LotPanel';

interface ChipsProps {
  line: CardLine;
  lot: LotView;
  /** Whether date chips wait behind one chip, to keep a long card short. */
  folds: boolean;
}

interface Props {
  message: ChatMessage;
  lines: CardLine[];
  /** Whether this is the card that can still be corrected. */
  live: boolean;
}

function offersDates({before, chips}: CardLine): boolean {
  return before === null && chips.length > 0;
}

function LineChips({line, lot, folds}: ChipsProps): ReactElement | null {
  const {chat} = useText();
  const item = useActiveItem(lot.itemId);
  const [folded, setFolded] = useState(folds);

  if (!offersDates(line)) {
    return (
      <View style={styles.chips}>
        <AnswerChips chips={line.chips} />
      </View>
    );
  }
  // A card stays live through its corrections, one of which may be the date.
  if (item?.date !== null) {
    return null;
  }
  return (
    <View style={styles.chips}>
      {folded ? (
        <ChipRow>
          <Chip
            icon="add"
            label={chat.addDate}
            aria-label={chat.addDateTo(lot.name)}
            onPress={() => setFolded(false)}
          />
        </ChipRow>
      ) : (
        <>
          <AppText size="caption" ink="secondary" style={styles.prompt}>
            {chat.datePrompt}
          </AppText>
          <AnswerChips chips={line.chips} />
        </>
      )}
    </View>
  );
}

export function SavedLines({message, lines, live}: Props): ReactElement {
  const folds = lines.filter(offersDates).length > 1;
  return (
    <LotPanel>
      {lines.flatMap(line => {
        const {before, after, notes, chips} = line;
        const lot = after ?? before;
        return lot ? (
          <View key={lot.itemId}>
            <LotCard
              message={message}
              lot={lot}
              change={{before, notes, removed: after === null}}
            />
            {live && chips.length > 0 && (
              <LineChips line={line} lot={lot} folds={folds} />
            )}
          </View>
        ) : (
          []
        );
      })}
    </LotPanel>
  );
}

const styles = StyleSheet.create({
  chips: {
    marginTop: -SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingBottom: SPACE.sm,
  },
  prompt: {marginTop: SPACE.xs},
});
