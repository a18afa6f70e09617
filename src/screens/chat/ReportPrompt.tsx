import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Dialog} from '../../components/Dialog';
import {useText} from '../../context/LanguageContext';
import type {ChatMessage} from '../../types/chat';

interface Props {
  message: ChatMessage;
  onClose: () => void;
}

export function ReportPrompt({message, onClose}: Props): ReactElement {
  const navigation = useNavigation();
  const {chat, common} = useText();
  const {sourceText, parsedJson} = message;

  function openDraft(): void {
    onClose();
    navigation.navigate('ReportDraft', {
      sourceText: sourceText ?? '',
      parsedJson: parsedJson ?? '[]',
    });
  }

  return (
    <Dialog visible title={chat.report.question} onDismiss={onClose}>
      {sourceText ? <AppText numberOfLines={3}>“{sourceText}”</AppText> : null}
      <AppText size="detail" ink="secondary">
        {chat.report.promise}
      </AppText>
      <Button
        icon="outlined-flag"
        label={chat.report.action}
        onPress={openDraft}
      />
      <Button kind="neutral" label={common.cancel} onPress={onClose} />
    </Dialog>
  );
}
