import type {ReactElement} from 'react';
import {Switch} from 'react-native';
import {ErrorNotice} from '../../components/ErrorNotice';
import {SPACE} from '../../constants/layout';
import {useText} from '../../context/LanguageContext';
import {usePalette} from '../../context/LookContext';
import {useServices, useStore} from '../../context/ServicesContext';
import {useWrite} from '../../context/useWrite';
import {SettingsRow} from './SettingsRow';

export function LiveStatusRow(): ReactElement {
  const text = useText().settings.reminders;
  const palette = usePalette();
  const {changeSettings} = useServices();
  const on = useStore(state => state.settings.liveActivityOn);
  const {write, failure} = useWrite();
  return (
    <>
      <SettingsRow
        icon="push-pin"
        label={text.liveStatus}
        detail={text.liveStatusDetail}>
        <Switch
          aria-label={text.liveStatus}
          value={on}
          hitSlop={SPACE.md}
          trackColor={{false: palette.outline, true: palette.primary}}
          thumbColor={palette.onFill}
          onValueChange={liveActivityOn => {
            write(() => changeSettings({liveActivityOn}));
          }}
        />
      </SettingsRow>
      {failure !== null && <ErrorNotice message={failure} />}
    </>
  );
}
