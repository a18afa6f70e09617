import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {ChipRow} from '../../components/ChipRow';
import {Dialog} from '../../components/Dialog';
import {ErrorNotice} from '../../components/ErrorNotice';
import {Icon, type IconName} from '../../components/Icon';
import {useText} from '../../context/LanguageContext';
import {useServices, useStore} from '../../context/ServicesContext';
import {useWrite} from '../../context/useWrite';
import type {Settings} from '../../types/settings';
import {SettingsRow} from './SettingsRow';

/** How much of a line its chips share; the rest is left for the gaps. */
const ROW_PERCENT = 85;

interface Props<Key extends keyof Settings> {
  setting: Key;
  icon: IconName;
  label: string;
  choices: readonly Settings[Key][];
  columns: number;
  labelOf: (choice: Settings[Key]) => string;
}

/** Shows a setting's value, and opens its choices in a dialog. */
export function ChoiceRow<Key extends keyof Settings>({
  setting,
  icon,
  label,
  choices,
  columns,
  labelOf,
}: Props<Key>): ReactElement {
  const {common} = useText();
  const {changeSettings} = useServices();
  const value = useStore(state => state.settings[setting]);
  const [open, setOpen] = useState(false);
  const {write, failure, clearFailure} = useWrite();

  function close(): void {
    setOpen(false);
    clearFailure();
  }

  function choose(choice: Settings[Key]): void {
    write(() => changeSettings({[setting]: choice}).then(close));
  }

  return (
    <>
      <SettingsRow
        icon={icon}
        label={label}
        value={labelOf(value)}
        onPress={() => setOpen(true)}>
        <Icon name="chevron-right" />
      </SettingsRow>
      <Dialog visible={open} title={label} onDismiss={close}>
        <ChipRow choiceLabel={label}>
          {choices.map(choice => (
            <Chip
              key={String(choice)}
              label={labelOf(choice)}
              selected={choice === value}
              onPress={() => choose(choice)}
              style={[styles.cell, {minWidth: `${ROW_PERCENT / columns}%`}]}
            />
          ))}
        </ChipRow>
        {failure !== null && <ErrorNotice message={failure} />}
        <Button kind="neutral" label={common.cancel} onPress={close} />
      </Dialog>
    </>
  );
}

const styles = StyleSheet.create({
  cell: {flexGrow: 1},
});
