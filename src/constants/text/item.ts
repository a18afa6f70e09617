const en = {};

const ko: typeof en = {};

export const ITEM_TEXT = {en, ko};
