import type {ReactElement} from 'react';
import {TabScreen} from '../../components/TabScreen';
import {useText} from '../../context/LanguageContext';

export function ChatScreen(): ReactElement {
  return <TabScreen title={useText().common.appName} />;
}
