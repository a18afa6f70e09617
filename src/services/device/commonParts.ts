import AsyncStorage from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import {Linking} from 'react-native';
import {mailtoUrl} from '../../utils/mailto';
import type {Device} from './device';
import {pause} from './pause';

const PAINT_MS = 100;

/** The parts that are the same code on both phones and in the browser. */
export function commonParts(): Pick<
  Device,
  'language' | 'flagStorage' | 'openMail' | 'copyText' | 'afterPaint'
> {
  const {locale} = Intl.DateTimeFormat().resolvedOptions();
  return {
    language: /^ko\b/.test(locale) ? 'ko' : 'en',
    flagStorage: AsyncStorage,
    openMail: draft => Linking.openURL(mailtoUrl(draft)),
    copyText: text => Clipboard.setString(text),
    afterPaint: () => pause(PAINT_MS),
  };
}
