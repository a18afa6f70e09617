import type {ReactElement} from 'react';
import {Chip} from '../../components/Chip';
import {ChipRow} from '../../components/ChipRow';
import type {Chip as ChipWords} from '../../types/chat';
import {useChatActions} from './ChatActions';

interface Props {
  chips: ChipWords[];
  scrolls?: boolean;
}

export function AnswerChips({chips, scrolls}: Props): ReactElement {
  const {answer} = useChatActions();
  return (
    <ChipRow scrolls={scrolls}>
      {chips.map(({label, say}, index) => (
        <Chip key={index} label={label} onPress={() => answer(say)} />
      ))}
    </ChipRow>
  );
}
