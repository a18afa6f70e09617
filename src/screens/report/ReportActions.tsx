import {type ReactElement, useState} from 'react';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {ErrorNotice} from '../../components/ErrorNotice';
import {Footer} from '../../components/Footer';
import {useText} from '../../context/LanguageContext';
import {useServices} from '../../context/ServicesContext';
import type {MailDraft} from '../../types/device';
import {cutToFit} from '../../utils/mailto';

interface Props {
  mail: MailDraft;
  /** The text has gone to the mail app or the clipboard. */
  onHandedOver: () => void;
}

export function ReportActions({mail, onHandedOver}: Props): ReactElement {
  const text = useText().report;
  const {openMail, copyText} = useServices();
  const [noMailApp, setNoMailApp] = useState(false);
  const [copiedBody, setCopiedBody] = useState<string | null>(null);
  const fitted = cutToFit(mail, text.cutMark);
  const copied = copiedBody === mail.body;

  function open(): void {
    setNoMailApp(false);
    openMail(fitted).then(onHandedOver, () => setNoMailApp(true));
  }

  function copy(): void {
    copyText(mail.body);
    setCopiedBody(mail.body);
    onHandedOver();
  }

  return (
    <Footer>
      {(noMailApp || fitted !== mail) && (
        <ErrorNotice message={noMailApp ? text.noMailApp : text.tooLong} />
      )}
      <ButtonRow>
        <Button
          kind="secondary"
          icon={copied ? 'check' : 'content-copy'}
          label={copied ? text.copied : text.copy}
          onPress={copy}
        />
        <Button icon="mail-outline" label={text.openMail} onPress={open} />
      </ButtonRow>
    </Footer>
  );
}
