import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {useText} from '../../context/LanguageContext';
import type {ChatMessage, Reply} from '../../types/chat';
import {AnswerChips} from './AnswerChips';
import {useChatActions} from './ChatActions';
import {DraftLines} from './DraftLines';
import {LotCard} from './LotCard';
import {LotPanel} from './LotPanel';
import {SavedLines} from './SavedLines';

interface Props {
  message: ChatMessage;
  reply: Reply;
  /** Whether it is the open question or the card that can be corrected. */
  live: boolean;
}

export function ReplyBody({message, reply, live}: Props): ReactElement {
  const {chat} = useText();
  const {follow} = useChatActions();

  if (reply.kind === 'saved') {
    return <SavedLines message={message} lines={reply.lines} live={live} />;
  }
  if (reply.kind === 'ask') {
    return (
      <>
        {reply.draft.length > 0 && <DraftLines draft={reply.draft} />}
        <AnswerChips chips={reply.chips} />
      </>
    );
  }
  const link = reply.kind === 'answer' ? reply.link : null;
  return (
    <>
      <LotPanel>
        {reply.lots.map(lot => (
          <LotCard key={lot.itemId} message={message} lot={lot} />
        ))}
      </LotPanel>
      {link && (
        <Button
          kind="secondary"
          label={chat.seeAll[link.to](message.itemIds.length)}
          onPress={() => follow(link)}
        />
      )}
    </>
  );
}
