import {useEffect} from 'react';
import type {Language} from '../types/settings';

declare const document: {documentElement: {lang: string}};

/** Screen readers choose their voice by it. */
export function useDocumentLanguage(language: Language): void {
  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);
}
