import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useRef, useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {Card} from '../../../components/Card';
import {ConfirmDialog} from '../../../components/ConfirmDialog';
import {ErrorNotice} from '../../../components/ErrorNotice';
import {Footer} from '../../../components/Footer';
import {LeaveGuard} from '../../../components/LeaveGuard';
import {TextField} from '../../../components/TextField';
import {SPACE} from '../../../constants/layout';
import {useText} from '../../../context/LanguageContext';
import {useItemSaver} from '../../../context/useItemSaver';
import {useWrite} from '../../../context/useWrite';
import type {ItemFields} from '../../../types/stock';
import {DateFields} from './DateFields';
import {NameField} from './NameField';
import {PlaceField} from './PlaceField';
import {QuantityFields} from './QuantityFields';
import {useDraft} from './useDraft';

interface Props {
  initial: ItemFields;
  /** Left out for a new item. */
  itemId?: string;
}

export function ItemForm({initial, itemId}: Props): ReactElement {
  const navigation = useNavigation();
  const {
    common,
    item: {form},
  } = useText();
  const {problems, isChanged, save} = useItemSaver(initial, itemId);
  const {write, failure} = useWrite();
  const scroller = useRef<ScrollView>(null);
  const saved = useRef(false);
  const [askingZero, setAskingZero] = useState(false);

  async function saveAndLeave(fields: ItemFields): Promise<void> {
    setAskingZero(false);
    // Save can still be tapped while the screen slides away.
    if (!saved.current) {
      await write(async () => {
        await save(fields);
        saved.current = true;
        navigation.goBack();
      });
    }
  }

  const draft = useDraft(initial, problems, async fields =>
    fields.quantity === 0 ? setAskingZero(true) : saveAndLeave(fields),
  );

  return (
    <>
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        <Card style={styles.card}>
          <NameField draft={draft} isNew={!itemId} />
          <QuantityFields draft={draft} />
          <PlaceField draft={draft} />
          <DateFields
            draft={draft}
            onCalendarShown={() => scroller.current?.scrollToEnd()}
          />
          <TextField
            {...draft.entryProps('memo')}
            multiline
            placeholder={form.memoPlaceholder}
            style={styles.memo}
          />
        </Card>
      </ScrollView>
      <Footer>
        {failure && <ErrorNotice message={failure} />}
        <ButtonRow>
          <Button
            kind="secondary"
            label={common.cancel}
            onPress={() => navigation.goBack()}
          />
          <Button testID="form-save" label={form.save} onPress={draft.submit} />
        </ButtonRow>
      </Footer>
      <ConfirmDialog
        visible={askingZero}
        title={form.zeroQuestion}
        message={form.zeroWarning}
        confirmLabel={form.zeroConfirm}
        onConfirm={() => saveAndLeave(draft.fields)}
        onCancel={() => setAskingZero(false)}
      />
      <LeaveGuard changed={isChanged(draft.fields)} saved={saved} />
    </>
  );
}

const styles = StyleSheet.create({
  content: {padding: SPACE.md},
  card: {gap: SPACE.md},
  memo: {minHeight: 4 * SPACE.xl, textAlignVertical: 'top'},
});
