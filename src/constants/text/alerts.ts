const en = {};

const ko: typeof en = {};

export const ALERT_TEXT = {en, ko};
