const en = {};

const ko: typeof en = {};

export const SETTINGS_TEXT = {en, ko};
