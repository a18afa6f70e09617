import type {RefusalReason} from '../../types/refusal';
import type {BuiltInPlaceId, DateKind} from '../../types/stock';

interface StockText {
  places: Record<BuiltInPlaceId, string>;
  dateKinds: Record<DateKind, string>;
  estimate: string;
  /** Sunday first. */
  weekdays: readonly string[];
  /** moment formats, with `ddd` standing for one of `weekdays`. */
  dayFormat: string;
  dayWithYearFormat: string;
  refusals: Record<RefusalReason, string>;
  saveFailed: string;
}

const en: StockText = {
  places: {
    fridge: 'Fridge',
    freezer: 'Freezer',
    pantry: 'Pantry',
    bathroom: 'Bathroom',
  },
  dateKinds: {
    sellBy: 'Sell by',
    useBy: 'Use by',
    checkBy: 'Check by',
    none: 'No date',
  },
  estimate: 'estimate — check package',
  weekdays: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
  dayFormat: 'ddd, MMM D',
  dayWithYearFormat: 'ddd, MMM D, YYYY',
  refusals: {
    nameEmpty: 'Enter a name.',
    nameTooLong: 'A name can have up to 40 characters.',
    quantityInvalid: 'Enter a quantity from 0.01 to 9999.99.',
    unitInvalid: 'Enter a unit of up to 10 characters.',
    placeMissing: 'Choose a storage place.',
    dateInvalid: 'Enter a real date, such as 2027-03-15.',
    memoTooLong: 'A memo can have up to 200 characters.',
    itemLimit: 'Active item limit (1,000) reached — use or delete items first.',
    itemGone: 'This item is no longer in stock.',
    undoExpired: 'It is too late to undo that.',
    messageTooLong:
      'A message can have up to 2,000 characters. Nothing was saved — send it in parts.',
    tooManyItems:
      'A message can have up to 50 items. Nothing was saved — send it in parts.',
    placeNameInvalid: 'A place name needs 1 to 20 characters.',
    placeNameTaken: 'There is already a place with that name.',
    placeInUse: 'Items are still kept there. Move or use them first.',
    storageFull:
      "Couldn't save because storage is full. Free some space, then try again.",
  },
  saveFailed: "Couldn't save, and nothing changed. Please try again.",
};

const ko: StockText = {
  places: {
    fridge: '냉장고',
    freezer: '냉동실',
    pantry: '팬트리',
    bathroom: '욕실',
  },
  dateKinds: {
    sellBy: '유통기한',
    useBy: '소비기한',
    checkBy: '확인할 날',
    none: '날짜 없음',
  },
  estimate: '추정 날짜 — 포장을 확인하세요',
  weekdays: ['일', '월', '화', '수', '목', '금', '토'],
  dayFormat: 'M월 D일 (ddd)',
  dayWithYearFormat: 'YYYY년 M월 D일 (ddd)',
  refusals: {
    nameEmpty: '이름을 입력해 주세요.',
    nameTooLong: '이름은 40자까지 쓸 수 있어요.',
    quantityInvalid: '수량은 0.01부터 9999.99까지 입력할 수 있어요.',
    unitInvalid: '단위를 10자 이내로 입력해 주세요.',
    placeMissing: '보관 장소를 골라 주세요.',
    dateInvalid: '2027-03-15처럼 달력에 있는 날짜를 입력해 주세요.',
    memoTooLong: '메모는 200자까지 쓸 수 있어요.',
    itemLimit:
      '품목은 1,000개까지 보관할 수 있어요. 먼저 사용하거나 삭제해 주세요.',
    itemGone: '이제 재고에 없는 품목이에요.',
    undoExpired: '되돌릴 수 있는 시간이 지났어요.',
    messageTooLong:
      '메시지는 2,000자까지 보낼 수 있어요. 저장하지 않았으니 나눠서 보내 주세요.',
    tooManyItems:
      '한 번에 품목 50개까지 담을 수 있어요. 저장하지 않았으니 나눠서 보내 주세요.',
    placeNameInvalid: '장소 이름은 1~20자로 입력해 주세요.',
    placeNameTaken: '같은 이름의 장소가 이미 있어요.',
    placeInUse: '아직 보관 중인 품목이 있어요. 먼저 옮기거나 사용해 주세요.',
    storageFull:
      '저장 공간이 부족해서 저장하지 못했어요. 공간을 확보한 뒤 다시 시도해 주세요.',
  },
  saveFailed: '저장하지 못했어요. 바뀐 내용은 없으니 다시 시도해 주세요.',
};

export const STOCK_TEXT = {en, ko};
