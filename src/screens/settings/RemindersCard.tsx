import type {ReactElement} from 'react';
import {MAX_LEAD_DAYS} from '../../constants/limits';
import {useText} from '../../context/LanguageContext';
import {useObserved, useServices} from '../../context/ServicesContext';
import {ChoiceRow} from './ChoiceRow';
import {LiveStatusRow} from './LiveStatusRow';
import {PermissionRow} from './PermissionRow';
import {SettingsCard} from './SettingsCard';

const LEAD_DAYS = [...Array(MAX_LEAD_DAYS + 1).keys()];
const HOURS = [...Array(24).keys()];

function hourLabel(hour: number): string {
  return `${String(hour).padStart(2, '0')}:00`;
}

export function RemindersCard(): ReactElement {
  const text = useText().settings.reminders;
  const liveStatusSupported = useObserved(useServices().liveStatusSupported);
  return (
    <SettingsCard title={text.title}>
      <PermissionRow />
      <ChoiceRow
        setting="leadDays"
        icon="event"
        label={text.leadDays}
        choices={LEAD_DAYS}
        columns={2}
        labelOf={text.lead}
      />
      <ChoiceRow
        setting="reminderHour"
        icon="schedule"
        label={text.hour}
        choices={HOURS}
        columns={4}
        labelOf={hourLabel}
      />
      {liveStatusSupported && <LiveStatusRow />}
    </SettingsCard>
  );
}
