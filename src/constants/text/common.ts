const en = {};

const ko: typeof en = {};

export const COMMON_TEXT = {en, ko};
