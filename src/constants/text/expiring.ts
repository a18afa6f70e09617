const en = {};

const ko: typeof en = {};

export const EXPIRING_TEXT = {en, ko};
