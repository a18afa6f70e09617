const en = {};

const ko: typeof en = {};

export const REPORT_TEXT = {en, ko};
