import {type ReactElement, useRef} from 'react';
import {ConfirmDialog} from './ConfirmDialog';
import {TextField} from './TextField';
import {useText} from '../context/LanguageContext';
import {useWrite} from '../context/useWrite';

interface Props {
  title: string;
  currentName?: string;
  save: (name: string) => Promise<unknown>;
  onClose: () => void;
}

export function PlaceNameDialog({
  title,
  currentName,
  save,
  onClose,
}: Props): ReactElement {
  const text = useText().settings.places;
  const name = useRef(currentName ?? '');
  const {write, failure} = useWrite();

  function submit(): void {
    write(async () => {
      // Saving a built-in place's label as its name would stop it translating.
      if (name.current !== currentName) {
        await save(name.current);
      }
      onClose();
    });
  }

  return (
    <ConfirmDialog
      visible
      title={title}
      confirmLabel={text.save}
      onConfirm={submit}
      onCancel={onClose}>
      <TextField
        autoFocus
        label={text.name}
        initialText={currentName}
        error={failure ?? undefined}
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={typed => (name.current = typed)}
        onSubmitEditing={submit}
      />
    </ConfirmDialog>
  );
}
