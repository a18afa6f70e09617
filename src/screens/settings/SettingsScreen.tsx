import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {TabScreen} from '../../components/TabScreen';
import {SPACE} from '../../constants/layout';
import {useText} from '../../context/LanguageContext';
import {DataCard} from './DataCard';
import {GeneralCard} from './GeneralCard';
import {PlacesCard} from './PlacesCard';
import {RemindersCard} from './RemindersCard';
import {SettingsCard} from './SettingsCard';

export function SettingsScreen(): ReactElement {
  const {common, settings} = useText();
  return (
    <TabScreen title={common.tabs.Settings}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.cards}>
        <RemindersCard />
        <PlacesCard />
        <GeneralCard />
        <SettingsCard title={settings.about.title}>
          <View style={styles.about}>
            {settings.about.paragraphs.map(paragraph => (
              <AppText key={paragraph} size="detail" ink="secondary">
                {paragraph}
              </AppText>
            ))}
          </View>
        </SettingsCard>
        <DataCard />
      </ScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  cards: {gap: SPACE.md, padding: SPACE.md},
  about: {gap: SPACE.md, paddingVertical: SPACE.lg},
});
