import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {EmptyState} from '../../components/EmptyState';
import {useText} from '../../context/LanguageContext';

export function ItemGone(): ReactElement {
  const navigation = useNavigation();
  const {common, stock} = useText();
  return (
    <EmptyState
      icon="inventory-2"
      message={stock.refusals.itemGone}
      action={{label: common.back, onPress: () => navigation.goBack()}}
    />
  );
}
