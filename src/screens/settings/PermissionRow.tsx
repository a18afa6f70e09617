import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {SPACE} from '../../constants/layout';
import {useText} from '../../context/LanguageContext';
import {useObserved, useServices} from '../../context/ServicesContext';
import {unawaited} from '../../utils/unawaited';
import {SettingsRow} from './SettingsRow';

export function PermissionRow(): ReactElement {
  const text = useText().settings.reminders;
  const {permission, deliversAlerts} = useServices();
  const status = useObserved(permission);
  const off = (reason: string): ReactElement => (
    <SettingsRow icon="notifications-off" label={text.off} detail={reason} />
  );

  if (!deliversAlerts) {
    return off(text.needsPhone);
  }
  if (status === 'granted') {
    return <SettingsRow icon="notifications-active" label={text.on} />;
  }
  const remedy = {
    unasked: {label: text.allow, apply: permission.request},
    denied: {
      label: text.openSystemSettings,
      apply: permission.openSystemSettings,
    },
  }[status];
  return (
    <>
      {off(text[status])}
      <Button
        kind="secondary"
        label={remedy.label}
        onPress={() => unawaited(remedy.apply())}
        style={styles.remedy}
      />
    </>
  );
}

const styles = StyleSheet.create({remedy: {marginBottom: SPACE.md}});
