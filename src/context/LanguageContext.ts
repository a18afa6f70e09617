import {createContext, useContext} from 'react';
import {type InterfaceText, TEXT} from '../constants/text';
import type {Language} from '../types/settings';

export const LanguageContext = createContext<Language>('en');

export function useText(): InterfaceText {
  return TEXT[useContext(LanguageContext)];
}
