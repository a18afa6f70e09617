import fc from 'fast-check';
import {openTestCore} from '../../testing/core';
import {parseContext} from '../../testing/parseContext';
import {normalizeName} from '../../utils/names';
import {Refusal} from '../../utils/refusal';
import {parseMessage} from '.';
import {finalOf} from './hangul';
import {split} from './wordList';

const RUNS = {seed: 20260310, numRuns: 1500};

const oneOf = (list: string) =>
  fc.constantFrom(...split(list).map(word => word.replace(/_/g, ' ')));

/** Parts that hold digits, numerals, counters, particles, verbs and place words. */
const names = fc
  .tuple(
    oneOf(
      '_ 풀무원_ 청정원_ 비비고_ 2080_ 3분_ 4겹_ 하루_ 한입_ 세모_ 오늘의_ 냉동_ 욕실용_ 100%_ 다진_ 삶은_ 떠먹는_ 계란에_뿌려먹는_ 몸에_좋은_ 바로_먹는_ 국산콩으로_만든_',
    ),
    fc.oneof(
      oneOf(
        '오이 포도 사과 가지 두부 세제 한우 열무 삼겹살 마스크팩 비타500 모과 수정과 떡볶이 아보카도 다시다 사이다 오징어 알로에 와사비 배추 만두 햇반 열라면 두반장 고사리',
      ),
      fc
        .array(oneOf('뽀 롱 쿠 키 젤 퐁 톡 밀 크 팡 슈 믹 콘 칩 볼'), {
          minLength: 2,
          maxLength: 5,
        })
        .map(letters => letters.join('')),
    ),
  )
  .map(parts => parts.join('').trim());

const objectOf = (name: string) => name + (finalOf(name) ? '을' : '를');

const frames = fc.constantFrom<(name: string) => string>(
  name => `${name} 2개 냉장고에 넣어줘`,
  name => `냉장고에 ${name} 두 개 넣었어요`,
  name => `${objectOf(name)} 냉장고에 2개 담아 주세요`,
  name => `${name} 2개 냉장고`,
  name => `오늘 산 ${name} 2개 냉장고에 내일까지 넣음`,
  name => `엄마가 준 ${name} 두 개 냉장고에 뒀어 ㅋㅋ`,
  name => `넣어줘 냉장고에 ${name} 2개`,
);

it('keeps a name whole in every frame, or asks', async () => {
  const app = await openTestCore();
  let saved = 0;
  await fc.assert(
    fc.asyncProperty(names, frames, async (name, frame) => {
      const {reply} = await app.chat.send(frame(name));
      if (reply?.kind === 'saved') {
        saved++;
        expect(reply.lines).toMatchObject([
          {after: {name, quantity: 200, place: {id: 'fridge'}}},
        ]);
      } else {
        expect(reply?.kind).toBe('ask');
      }
      await app.chat.send('취소');
    }),
    RUNS,
  );
  // Asking about everything would be safe, and useless.
  expect(saved / RUNS.numRuns).toBeGreaterThan(0.97);
});

const sentences = fc
  .tuple(
    oneOf('우유 두부 오이 사과 삼겹살 마스크팩 방울토마토'),
    oneOf('2_개 한_팩 1.5_kg 세_봉지 오백_그램 반_모'),
    oneOf('냉장고에 냉동실에 찬장에'),
    oneOf(
      '내일까지 3월_15일까지 다음_주_금요일까지 유통기한_3월_20일 사흘_뒤까지',
    ),
    oneOf('넣어_줘 넣었어 담아_주세요 넣어_놨어 추가'),
  )
  .map(parts => parts.join(' '));

function meaningOf(message: string) {
  const {commands, unread} = parseMessage(message, parseContext());
  return {
    unread,
    commands: commands.map(({action, name, amount, place, date}) => ({
      action,
      amount,
      name: normalizeName(name ?? ''),
      place: place?.id,
      date: date && [date.day, date.kind, date.estimated],
    })),
  };
}

it('reads a sentence alike however it is spaced or composed', () => {
  const gaps = fc.infiniteStream(
    fc.constantFrom('', ' ', '  ', '\t', '\u00a0', '\u3000'),
  );
  fc.assert(
    fc.property(
      sentences,
      gaps,
      fc.constantFrom('NFC', 'NFD'),
      (sentence, gap, form) => {
        const retyped = ` ${sentence} `
          .replace(/ /g, () => gap.next().value)
          .normalize(form);
        const meaning = meaningOf(sentence);
        expect(meaning).toMatchObject({
          unread: [],
          commands: [{action: 'add'}],
        });
        expect(meaningOf(retyped)).toEqual(meaning);
      },
    ),
    RUNS,
  );
});

it('answers any string, and never throws', async () => {
  const app = await openTestCore();
  const grammar =
    oneOf(`사과 우유 2개 0 99999999999 1/0 -3 1e9 반 다 냉장고에 베란다로 내일까지 13월 0일 9999년 99999개월 뒤 유통기한 랑 , . ? ( ) %
    넣어줘 먹었어 버렸어 옮겨 남았어 바꿔줘 아니 말고 취소 응 첫_번째 뭐 있어 __proto__ constructor`);
  const pieces = fc.array(
    fc.oneof(
      {arbitrary: grammar, weight: 8},
      fc.string({unit: 'binary', maxLength: 4}),
    ),
    {maxLength: 8},
  );
  await fc.assert(
    fc.asyncProperty(
      pieces,
      fc.constantFrom('', ' ', '\n'),
      async (words, gap) => {
        const answer = await app.chat
          .send(words.join(gap))
          .catch(error => error);
        expect(answer instanceof Refusal ? answer.reason : answer.role).toMatch(
          /^(app|tooManyItems)$/,
        );
      },
    ),
    {...RUNS, numRuns: 4000},
  );
});
