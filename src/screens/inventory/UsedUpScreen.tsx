import type {ReactElement} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {EmptyState} from '../../components/EmptyState';
import {StackScreen} from '../../components/StackScreen';
import {UndoSnackbar} from '../../components/UndoSnackbar';
import {BAR_HEIGHT, SPACE} from '../../constants/layout';
import {useText} from '../../context/LanguageContext';
import {useServices} from '../../context/ServicesContext';
import {useArchive} from '../../context/useArchive';
import type {StackProps} from '../../navigation/routes';
import {UsedUpRow} from './list/UsedUpRow';
import {LoadFailure} from './LoadFailure';

export function UsedUpScreen({navigation}: StackProps<'UsedUp'>): ReactElement {
  const {
    common,
    inventory: {usedUp},
  } = useText();
  const {
    value: items,
    failed,
    retry,
  } = useArchive(useServices().stock.recentlyDepleted);
  return (
    <StackScreen title={usedUp.title}>
      {failed && <LoadFailure onRetry={retry} />}
      {items?.length === 0 && (
        <EmptyState
          icon="history"
          message={usedUp.empty}
          action={{label: common.back, onPress: () => navigation.goBack()}}
        />
      )}
      {!!items?.length && (
        <FlatList
          data={items}
          renderItem={({item}) => <UsedUpRow item={item} />}
          ListHeaderComponent={
            <AppText size="detail" ink="secondary" style={styles.about}>
              {usedUp.about}
            </AppText>
          }
          contentContainerStyle={styles.content}
        />
      )}
      <UndoSnackbar />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  about: {paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md},
  content: {paddingBottom: BAR_HEIGHT + SPACE.xl},
});
