import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {ConfirmDialog} from '../../../components/ConfirmDialog';
import {ErrorNotice} from '../../../components/ErrorNotice';
import {useText} from '../../../context/LanguageContext';
import {useServices} from '../../../context/ServicesContext';
import {useWrite} from '../../../context/useWrite';
import type {Item} from '../../../types/stock';

export function EditAndDelete({item}: {item: Item}): ReactElement {
  const navigation = useNavigation();
  const {detail} = useText().item;
  const {stock} = useServices();
  const {write, failure, clearFailure} = useWrite();
  const [asking, setAsking] = useState(false);

  return (
    <>
      <ButtonRow>
        <Button
          kind="neutral"
          icon="delete-outline"
          label={detail.delete}
          onPress={() => setAsking(true)}
        />
        <Button
          testID="item-edit"
          kind="secondary"
          icon="edit"
          label={detail.edit}
          onPress={() => navigation.navigate('ItemForm', {itemId: item.id})}
        />
      </ButtonRow>
      <ConfirmDialog
        destructive
        visible={asking}
        title={detail.deleteQuestion(item.name)}
        message={detail.deleteWarning}
        confirmLabel={detail.delete}
        onConfirm={() =>
          write(() => stock.delete(item.id).then(() => navigation.goBack()))
        }
        onCancel={() => {
          setAsking(false);
          clearFailure();
        }}>
        {failure && <ErrorNotice message={failure} />}
      </ConfirmDialog>
    </>
  );
}
