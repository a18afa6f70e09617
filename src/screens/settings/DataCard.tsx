import {type ReactElement, useState} from 'react';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {ErrorNotice} from '../../components/ErrorNotice';
import {useText} from '../../context/LanguageContext';
import {useServices, useStore} from '../../context/ServicesContext';
import {useWrite} from '../../context/useWrite';
import {SettingsCard} from './SettingsCard';
import {SettingsRow} from './SettingsRow';

export function DataCard(): ReactElement {
  const text = useText().settings.data;
  const {deleteAllData} = useServices();
  const isEmpty = useStore(
    ({items, messages}) => items.length + messages.length === 0,
  );
  const [step, setStep] = useState<'resting' | 'asking' | 'done'>('resting');
  const {write, failure, clearFailure} = useWrite();

  function close(): void {
    setStep('resting');
    clearFailure();
  }

  return (
    <>
      <SettingsCard title={text.title}>
        <SettingsRow
          icon="delete-forever"
          ink="red"
          label={text.deleteAll}
          detail={step === 'done' && isEmpty ? text.deleted : undefined}
          onPress={() => setStep('asking')}
        />
      </SettingsCard>
      <ConfirmDialog
        visible={step === 'asking'}
        destructive
        title={text.question}
        message={text.warning}
        confirmLabel={text.confirm}
        onConfirm={() =>
          write(() => deleteAllData().then(() => setStep('done')))
        }
        onCancel={close}>
        {/* Not the usual "nothing changed": the last step can fail after the rest is gone. */}
        {failure !== null && <ErrorNotice message={text.unfinished} />}
      </ConfirmDialog>
    </>
  );
}
