const en = {};

const ko: typeof en = {};

export const INVENTORY_TEXT = {en, ko};
