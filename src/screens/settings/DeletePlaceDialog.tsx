import type {ReactElement} from 'react';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {Dialog} from '../../components/Dialog';
import {ErrorNotice} from '../../components/ErrorNotice';
import {useText} from '../../context/LanguageContext';
import {useServices, useStore} from '../../context/ServicesContext';
import type {PlaceChoice} from '../../context/usePlaces';
import {useWrite} from '../../context/useWrite';

interface Props {
  place: PlaceChoice;
  onClose: () => void;
}

export function DeletePlaceDialog({place, onClose}: Props): ReactElement {
  const text = useText();
  const words = text.settings.places;
  const {stock} = useServices();
  const inUse = useStore(({items}) =>
    items.some(({placeId}) => placeId === place.id),
  );
  const {write, failure} = useWrite();

  return inUse ? (
    <Dialog visible title={words.cannotDelete(place.label)} onDismiss={onClose}>
      <AppText ink="secondary">{text.stock.refusals.placeInUse}</AppText>
      <Button kind="neutral" label={text.common.close} onPress={onClose} />
    </Dialog>
  ) : (
    <ConfirmDialog
      visible
      destructive
      title={words.deleteQuestion(place.label)}
      confirmLabel={words.confirmDelete}
      onConfirm={() => write(() => stock.deletePlace(place.id).then(onClose))}
      onCancel={onClose}>
      {failure !== null && <ErrorNotice message={failure} />}
    </ConfirmDialog>
  );
}
