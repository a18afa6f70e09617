import {type ReactElement, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {Card} from '../../components/Card';
import {ErrorNotice} from '../../components/ErrorNotice';
import {Footer} from '../../components/Footer';
import {StackScreen} from '../../components/StackScreen';
import {UndoSnackbar} from '../../components/UndoSnackbar';
import {BAR_HEIGHT, SPACE} from '../../constants/layout';
import {useText} from '../../context/LanguageContext';
import {useItemRecord} from '../../context/useItemRecord';
import {useWrite} from '../../context/useWrite';
import type {StackProps} from '../../navigation/routes';
import {AddAgainButton} from './AddAgainButton';
import {EditAndDelete} from './detail/EditAndDelete';
import {ItemFacts} from './detail/ItemFacts';
import {UsageHistory} from './detail/UsageHistory';
import {ItemGone} from './ItemGone';
import {LoadFailure} from './LoadFailure';
import {type TakeRequest, TakeSheet} from './sheet/TakeSheet';

export function ItemDetailScreen({
  route,
}: StackProps<'ItemDetail'>): ReactElement {
  const {detail, take} = useText().item;
  const {item, usage, reminderMissed, failed, retry} = useItemRecord(
    route.params.itemId,
  );
  const {write, failure} = useWrite();
  const [request, setRequest] = useState<TakeRequest | null>(null);

  return (
    <StackScreen title={detail.title}>
      <View style={styles.fill}>
        <ScrollView contentContainerStyle={styles.scrolled}>
          {item === null && <ItemGone />}
          {item && (
            <View style={styles.cards}>
              <Card style={styles.facts}>
                <ItemFacts item={item} reminderMissed={reminderMissed} />
                {item.status === 'active' && <EditAndDelete item={item} />}
              </Card>
              {usage && <UsageHistory usage={usage} />}
            </View>
          )}
          {failed && <LoadFailure onRetry={retry} />}
        </ScrollView>
        <UndoSnackbar />
      </View>
      {item?.status === 'active' && (
        <Footer>
          <ButtonRow>
            <Button
              kind="caution"
              label={take.discard}
              onPress={() => setRequest({item, kind: 'discard'})}
            />
            <Button
              label={take.use}
              onPress={() => setRequest({item, kind: 'use'})}
            />
          </ButtonRow>
        </Footer>
      )}
      {item?.status === 'depleted' && (
        <Footer>
          {failure && <ErrorNotice message={failure} />}
          <AddAgainButton item={item} write={write} />
        </Footer>
      )}
      {request && <TakeSheet {...request} onClosed={() => setRequest(null)} />}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  scrolled: {paddingBottom: BAR_HEIGHT},
  cards: {gap: SPACE.md, padding: SPACE.md},
  facts: {gap: SPACE.lg},
});
