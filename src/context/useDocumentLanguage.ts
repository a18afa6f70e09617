import type {Language} from '../types/settings';

/** Only the browser has a document: see the `.web` file. */
export function useDocumentLanguage(_language: Language): void {}
