import type {ReactElement} from 'react';
import {SectionList, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {EmptyState} from '../../components/EmptyState';
import {ItemRow} from '../../components/ItemRow';
import {TabScreen} from '../../components/TabScreen';
import {UndoSnackbar} from '../../components/UndoSnackbar';
import {SPACE} from '../../constants/layout';
import {useText} from '../../context/LanguageContext';
import {paletteStyles} from '../../context/LookContext';
import {useExpiryGroups} from '../../context/useExpiryGroups';
import type {TabProps} from '../../navigation/routes';

const GROUP_INKS = {
  overdue: 'red',
  today: 'red',
  within3: 'amber',
  within7: 'text',
} as const;

export function ExpiringScreen({
  navigation,
}: TabProps<'Expiring'>): ReactElement {
  const styles = useStyles();
  const {common, expiring} = useText();
  return (
    <TabScreen title={common.tabs.Expiring}>
      <SectionList
        testID="expiring-list"
        sections={useExpiryGroups()}
        stickySectionHeadersEnabled
        renderSectionHeader={({section}) => (
          <View style={styles.header}>
            <AppText bold role="heading" ink={GROUP_INKS[section.key]}>
              {expiring.groups[section.key]}
            </AppText>
            <AppText size="detail" ink="secondary">
              {section.data.length}
            </AppText>
          </View>
        )}
        renderItem={({item}) => (
          <ItemRow
            item={item}
            onPress={() => navigation.navigate('ItemDetail', {itemId: item.id})}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="event-available"
            message={expiring.empty}
            action={{
              label: expiring.seeInventory,
              onPress: () => navigation.navigate('Inventory'),
            }}
          />
        }
      />
      <UndoSnackbar />
    </TabScreen>
  );
}

const useStyles = paletteStyles(palette => ({
  header: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.lg,
    paddingBottom: SPACE.sm,
    backgroundColor: palette.background,
  },
}));
