const en = {};

const ko: typeof en = {};

export const CHAT_TEXT = {en, ko};
