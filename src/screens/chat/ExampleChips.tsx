import type {ReactElement} from 'react';
import {Chip} from '../../components/Chip';
import {ChipRow} from '../../components/ChipRow';
import {useChatActions} from './ChatActions';

interface Props {
  examples: string[];
  scrolls?: boolean;
}

export function ExampleChips({examples, scrolls}: Props): ReactElement {
  const {suggest} = useChatActions();
  return (
    <ChipRow scrolls={scrolls}>
      {examples.map(example => (
        <Chip key={example} label={example} onPress={() => suggest(example)} />
      ))}
    </ChipRow>
  );
}
