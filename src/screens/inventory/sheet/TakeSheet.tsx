import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {ErrorNotice} from '../../../components/ErrorNotice';
import {IconButton} from '../../../components/IconButton';
import {SPACE} from '../../../constants/layout';
import {useText} from '../../../context/LanguageContext';
import {useServices} from '../../../context/ServicesContext';
import {usePlaceLabel} from '../../../context/usePlaces';
import {useWrite} from '../../../context/useWrite';
import type {Hundredths, Item, TakeKind} from '../../../types/stock';
import {quantityLabel} from '../../../utils/quantity';
import {firstAmount} from '../../../utils/steps';
import {AmountStepper} from './AmountStepper';
import {KindToggle} from './KindToggle';
import {Sheet} from './Sheet';

export interface TakeRequest {
  item: Item;
  kind: TakeKind;
}

interface Props extends TakeRequest {
  onClosed: () => void;
}

/** The Use/Discard sheet. It opens when it is mounted. */
export function TakeSheet({
  item,
  kind: firstKind,
  onClosed,
}: Props): ReactElement {
  const {
    common,
    item: {sheet, take},
  } = useText();
  const {stock} = useServices();
  const {write, failure} = useWrite();
  const place = usePlaceLabel(item.placeId);
  const [visible, setVisible] = useState(true);
  const [kind, setKind] = useState(firstKind);
  const [typed, setTyped] = useState<Hundredths | null>(
    firstAmount(item.quantity, item.unit),
  );
  const amount = typed && typed <= item.quantity ? typed : null;
  const label = (quantity: Hundredths): string =>
    quantityLabel(quantity, item.unit);
  const close = (): void => setVisible(false);

  function outcome(): string {
    if (amount === null) {
      return sheet.outOfRange(label(item.quantity));
    }
    return amount < item.quantity
      ? sheet.leaves(label(item.quantity - amount))
      : sheet.leavesNone;
  }

  function confirm(): void {
    // The button can still be tapped while the sheet slides away.
    if (amount && visible) {
      write(() => stock.take(item.id, kind, amount).then(close));
    }
  }

  return (
    <Sheet
      label={sheet.kind}
      visible={visible}
      onDismiss={close}
      onClosed={onClosed}>
      <View style={styles.header}>
        <View style={styles.title}>
          <AppText size="heading" bold role="heading">
            {item.name}
          </AppText>
          <AppText size="detail" ink="secondary">
            {`${place} · ${sheet.remaining(label(item.quantity))}`}
          </AppText>
        </View>
        <IconButton
          icon="close"
          label={common.close}
          onPress={close}
          style={styles.close}
        />
      </View>
      <KindToggle kind={kind} onChange={setKind} />
      <AmountStepper item={item} amount={typed} onChange={setTyped} />
      <AppText
        size="detail"
        ink={amount ? 'secondary' : 'red'}
        aria-live="polite"
        style={styles.outcome}>
        {outcome()}
      </AppText>
      {failure && <ErrorNotice message={failure} />}
      <Button
        testID="sheet-confirm"
        kind={kind === 'use' ? 'primary' : 'danger'}
        label={amount ? sheet.confirm[kind](label(amount)) : take[kind]}
        disabled={!amount}
        onPress={confirm}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'flex-start'},
  title: {flex: 1},
  close: {marginTop: -SPACE.sm, marginRight: -SPACE.md},
  outcome: {textAlign: 'center', marginTop: -SPACE.sm},
});
