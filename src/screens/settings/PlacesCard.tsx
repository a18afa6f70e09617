import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {PlaceNameDialog} from '../../components/PlaceNameDialog';
import {SPACE} from '../../constants/layout';
import {useText} from '../../context/LanguageContext';
import {useServices, useStore} from '../../context/ServicesContext';
import {type PlaceChoice, usePlaceChoices} from '../../context/usePlaces';
import {DeletePlaceDialog} from './DeletePlaceDialog';
import {SettingsCard} from './SettingsCard';
import {SettingsRow} from './SettingsRow';

type Task = {kind: 'add'} | {kind: 'rename' | 'delete'; place: PlaceChoice};

interface RowProps {
  place: PlaceChoice;
  onTask: (task: Task) => void;
}

function PlaceRow({place, onTask}: RowProps): ReactElement {
  const text = useText().settings.places;
  const {label} = place;
  const count = useStore(
    ({items}) => items.filter(({placeId}) => placeId === place.id).length,
  );
  return (
    <SettingsRow icon="inventory-2" label={label} detail={text.count(count)}>
      <View style={styles.actions}>
        <IconButton
          icon="edit"
          label={text.rename(label)}
          onPress={() => onTask({kind: 'rename', place})}
        />
        <IconButton
          icon="delete-outline"
          label={text.delete(label)}
          onPress={() => onTask({kind: 'delete', place})}
        />
      </View>
    </SettingsRow>
  );
}

export function PlacesCard(): ReactElement {
  const text = useText().settings.places;
  const {stock} = useServices();
  const places = usePlaceChoices();
  const [task, setTask] = useState<Task | null>(null);
  const close = (): void => setTask(null);

  return (
    <>
      <SettingsCard title={text.title}>
        {places.map(place => (
          <PlaceRow key={place.id} place={place} onTask={setTask} />
        ))}
        <SettingsRow
          icon="add"
          ink="blue"
          label={text.add}
          onPress={() => setTask({kind: 'add'})}
        />
      </SettingsCard>
      {task?.kind === 'add' && (
        <PlaceNameDialog
          title={text.add}
          save={stock.addPlace}
          onClose={close}
        />
      )}
      {task?.kind === 'rename' && (
        <PlaceNameDialog
          title={text.renameTitle}
          currentName={task.place.label}
          save={name => stock.renamePlace(task.place.id, name)}
          onClose={close}
        />
      )}
      {task?.kind === 'delete' && (
        <DeletePlaceDialog place={task.place} onClose={close} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', marginRight: -SPACE.sm},
});
