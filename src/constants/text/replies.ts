const en = {};

const ko: typeof en = {};

export const REPLY_TEXT = {en, ko};
