import type {Command} from '../../types/command';
import type {Draft, Question} from '../../types/dialogue';
import {normalizeName} from '../../utils/names';
import type {Reading} from '../parser/reading';
import {answerOf, fillsDoubt} from './answers';
import {carryOut} from './carryOut';
import {correctionOf} from './corrections';
import {answerQuery} from './queries';
import {decline, type Response, type Turn} from './turn';
import {undoLatest} from './undoReply';

const isCounted = ({amount}: Command): boolean =>
  amount?.kind === 'exact' ||
  (amount?.kind === 'vague' && amount.unit !== null);

/** With no verb, a name needs an amount, a place or a date beside it to mean anything. */
function withVerbsFilledIn({state}: Turn, commands: Command[]): Command[] {
  const adds = commands.some(
    it =>
      it.action === 'mention' &&
      (it.name ? it.place || isCounted(it) : it.place && isCounted(it)),
  );
  return commands.flatMap(command => {
    const {action, name, date} = command;
    if (action !== 'mention') {
      return [command];
    }
    const wanted = normalizeName(name ?? '');
    const isInStock = state.items.some(item => item.normalizedName === wanted);
    if (adds || (name && date && !isInStock)) {
      return [
        {...command, action: 'add', place: command.place ?? command.from},
      ];
    }
    return name && date ? [{...command, action: 'edit'}] : [];
  });
}

const onlyAdds = ({commands}: Draft): boolean =>
  commands.every(({action}) => action === 'add');

function withoutQuestion(turn: Turn): Turn {
  return {
    ...turn,
    state: {...turn.state, dialogue: {...turn.state.dialogue, question: null}},
  };
}

/** There is one draft: a new one that needs a question joins or replaces the open one. */
function startDraft(turn: Turn, draft: Draft, open: Question | null): Response {
  const lacksPlace = draft.commands.some(({place}) => place === null);
  if (
    open &&
    onlyAdds(open.draft) &&
    onlyAdds(draft) &&
    lacksPlace &&
    draft.commands.some(({name}) => name)
  ) {
    const commands = [...open.draft.commands, ...draft.commands];
    return carryOut(withoutQuestion(turn), {
      commands,
      unread: [...open.draft.unread, ...draft.unread],
      corrects: null,
    });
  }
  const response = carryOut(turn, draft);
  if (!open || response.reply.kind !== 'ask') {
    return response;
  }
  const {replaces, unnamed} = turn.text.replies.ask;
  const names = open.draft.commands.map(({name}) => name ?? unnamed).join(', ');
  return {...response, text: `${replaces(names)} ${response.text}`};
}

function dropsDraft({doubt}: Question, {signal, commands}: Reading): boolean {
  const refuses =
    signal?.kind === 'no' &&
    /^(?:nearName|whichPlace|whichLot|unread)$/.test(doubt);
  return (
    signal?.kind === 'undo' ||
    ((signal?.kind === 'drop' || refuses) && commands.length === 0)
  );
}

function smallTalk(
  turn: Turn,
  {signal, unreal, stockNames}: Reading,
): Response {
  const {declined} = turn.text.replies;
  const question = turn.state.dialogue.question;
  if (signal?.kind === 'greeting' || signal?.kind === 'thanks') {
    return decline(turn, declined[signal.kind]);
  }
  if (question && !unreal) {
    const again = carryOut(withoutQuestion(turn), question.draft);
    // Asking again must not save a draft that has since stopped needing an answer.
    if (again.reply.kind === 'ask') {
      return again;
    }
  }
  // `우유 상했어` changes nothing, but its item is a tap away.
  const mentioned = turn.state.items.filter(it =>
    stockNames.includes(it.normalizedName),
  );
  return unreal
    ? decline(turn, declined.unreal)
    : decline(turn, declined.unknown, mentioned);
}

function decide(turn: Turn, message: string, reading: Reading): Response {
  const {question} = turn.state.dialogue;
  const correction =
    question && fillsDoubt(question, reading)
      ? null
      : correctionOf(turn, reading);
  const answered =
    question && !correction && answerOf(question, message, reading);
  if (answered) {
    return carryOut(withoutQuestion(turn), answered);
  }
  if (question && dropsDraft(question, reading)) {
    return decline(withoutQuestion(turn), turn.text.replies.declined.dropped);
  }
  if (reading.signal?.kind === 'undo') {
    return undoLatest(turn, reading.rejectedName);
  }
  if (reading.query) {
    return answerQuery(turn, reading.query);
  }
  const commands = withVerbsFilledIn(turn, reading.commands);
  const draft = correction ?? {
    commands,
    unread: reading.unread,
    corrects: null,
  };
  return draft.commands.length > 0
    ? startDraft(turn, draft, question)
    : smallTalk(turn, reading);
}

/** The reply to a message, with the change and the dialogue to commit beside it. */
export function respond(
  turn: Turn,
  message: string,
  reading: Reading,
): Response {
  const response = decide(turn, message, reading);
  const isWaiting =
    response.dialogue.question !== null && response.reply.kind !== 'ask';
  return isWaiting
    ? {...response, text: `${response.text} ${turn.text.replies.ask.stillOpen}`}
    : response;
}
