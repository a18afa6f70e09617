import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
} from 'react';
import {type InterfaceText, TEXT} from '../constants/text';
import type {Language} from '../types/settings';
import {useDocumentLanguage} from './useDocumentLanguage';

const LanguageContext = createContext<InterfaceText>(TEXT.en);

interface Props extends PropsWithChildren {
  language: Language;
}

export function LanguageProvider({language, children}: Props): ReactElement {
  useDocumentLanguage(language);
  return <LanguageContext value={TEXT[language]}>{children}</LanguageContext>;
}

export function useText(): InterfaceText {
  return useContext(LanguageContext);
}
