import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../components/Chip';
import {ChipRow} from '../../components/ChipRow';
import {SPACE} from '../../constants/layout';
import {useText} from '../../context/LanguageContext';
import type {CardLine, ChatMessage} from '../../types/chat';
import {AnswerChips} from './AnswerChips';
import {LotCard} from './LotCard';
import {LotPanel} from './LotPanel';

interface Props {
  message: ChatMessage;
  lines: CardLine[];
  /** Whether this is the card that can still be corrected. */
  live: boolean;
}

function offersDates({after, chips, before}: CardLine): boolean {
  const tookSome = before && after && after.quantity < before.quantity;
  return chips.length > 0 && after?.date === null && !tookSome;
}

export function SavedLines({message, lines, live}: Props): ReactElement {
  const {chat} = useText();
  const [unfolded, setUnfolded] = useState<CardLine | null>(null);
  const folds = lines.filter(offersDates).length > 1;

  function chipsOf(line: CardLine, name: string): ReactElement {
    return folds && offersDates(line) && line !== unfolded ? (
      <ChipRow>
        <Chip
          icon="add"
          label={chat.addDate}
          aria-label={chat.addDateTo(name)}
          onPress={() => setUnfolded(line)}
        />
      </ChipRow>
    ) : (
      <AnswerChips chips={line.chips} />
    );
  }

  return (
    <LotPanel>
      {lines.flatMap((line, index) => {
        const {before, after, notes, chips} = line;
        const lot = after ?? before;
        return lot ? (
          <View key={index}>
            <LotCard
              message={message}
              lot={lot}
              change={{before, notes, removed: after === null}}
            />
            {live && chips.length > 0 && (
              <View style={styles.chips}>{chipsOf(line, lot.name)}</View>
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
});
