import type {ReactElement} from 'react';
import {useText} from '../../context/LanguageContext';
import {useObserved, useServices} from '../../context/ServicesContext';
import {ChoiceRow} from './ChoiceRow';
import {SettingsCard} from './SettingsCard';
import {SettingsRow} from './SettingsRow';

export function GeneralCard(): ReactElement {
  const text = useText().settings.general;
  const parser = useObserved(useServices().parserStatus);
  return (
    <SettingsCard title={text.title}>
      <ChoiceRow
        setting="language"
        icon="language"
        label={text.language}
        choices={[null, 'ko', 'en']}
        columns={1}
        labelOf={language => text.languages[language ?? 'phone']}
      />
      <SettingsRow
        icon="chat-bubble-outline"
        label={text.parser}
        value={text.parsers[parser]}
        detail={text.parserDetails[parser]}
      />
    </SettingsCard>
  );
}
