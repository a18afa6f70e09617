import type {ReactElement} from 'react';
import {Pressable, Switch} from 'react-native';
import {ErrorNotice} from '../../components/ErrorNotice';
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
  // The browser's switch takes a second colour for when it is on.
  const thumb = {thumbColor: palette.onFill, activeThumbColor: palette.onFill};

  function toggle(): void {
    write(() => changeSettings({liveActivityOn: !on}));
  }

  return (
    // The switch alone is too small for a thumb.
    <Pressable accessible={false} tabIndex={-1} onPress={toggle}>
      <SettingsRow
        icon="push-pin"
        label={text.liveStatus}
        detail={text.liveStatusDetail}>
        <Switch
          aria-label={text.liveStatus}
          value={on}
          trackColor={{false: palette.outline, true: palette.primary}}
          {...thumb}
          onValueChange={toggle}
        />
      </SettingsRow>
      {failure !== null && <ErrorNotice message={failure} />}
    </Pressable>
  );
}
