import type {Language} from '../../types/settings';
import {ALERT_TEXT} from './alerts';
import {CHAT_TEXT} from './chat';
import {COMMON_TEXT} from './common';
import {EXPIRING_TEXT} from './expiring';
import {INVENTORY_TEXT} from './inventory';
import {ITEM_TEXT} from './item';
import {REPLY_TEXT} from './replies';
import {REPORT_TEXT} from './report';
import {SETTINGS_TEXT} from './settings';
import {STOCK_TEXT} from './stock';

const en = {
  alerts: ALERT_TEXT.en,
  chat: CHAT_TEXT.en,
  common: COMMON_TEXT.en,
  expiring: EXPIRING_TEXT.en,
  inventory: INVENTORY_TEXT.en,
  item: ITEM_TEXT.en,
  replies: REPLY_TEXT.en,
  report: REPORT_TEXT.en,
  settings: SETTINGS_TEXT.en,
  stock: STOCK_TEXT.en,
};

export type InterfaceText = typeof en;

const ko: InterfaceText = {
  alerts: ALERT_TEXT.ko,
  chat: CHAT_TEXT.ko,
  common: COMMON_TEXT.ko,
  expiring: EXPIRING_TEXT.ko,
  inventory: INVENTORY_TEXT.ko,
  item: ITEM_TEXT.ko,
  replies: REPLY_TEXT.ko,
  report: REPORT_TEXT.ko,
  settings: SETTINGS_TEXT.ko,
  stock: STOCK_TEXT.ko,
};

export const TEXT: Record<Language, InterfaceText> = {en, ko};
