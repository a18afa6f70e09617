import {type FormikErrors, useFormik} from 'formik';
import {createRef, type RefObject, useState} from 'react';
import type {TextEntryHandle} from '../../../components/TextEntry';
import type {InterfaceText} from '../../../constants/text';
import {useText} from '../../../context/LanguageContext';
import {useToday} from '../../../context/TodayContext';
import type {ItemSaver} from '../../../context/useItemSaver';
import type {ItemDraft} from '../../../types/inventory';
import type {FieldProblem, ItemFields} from '../../../types/stock';
import {draftOf, fieldsOf} from '../../../utils/itemDraft';

/** From the top of the form. */
const TYPED_FIELDS = ['name', 'quantity', 'unit', 'date', 'memo'] as const;

type TypedField = (typeof TYPED_FIELDS)[number];
type Entry = RefObject<TextEntryHandle | null>;

interface EntryProps {
  ref: Entry;
  testID: string;
  label: string;
  initialText: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
}

export interface Draft {
  values: ItemDraft;
  initialValues: ItemDraft;
  /** The values as they would be saved. */
  fields: ItemFields;
  /** Empty until Save has been tried, so that nobody is scolded in mid-word. */
  errors: FormikErrors<ItemDraft>;
  change: (patch: Partial<ItemDraft>) => void;
  /** Puts text in a field as though it had been typed. */
  fill: (field: TypedField, text: string) => void;
  /** For the field's `TextField`. */
  entryProps: (field: TypedField) => EntryProps;
  submit: () => Promise<void>;
}

function problemLabel(
  problem: FieldProblem,
  fields: ItemFields,
  text: InterfaceText,
): string {
  if (problem === 'quantityInvalid' && Number.isNaN(fields.quantity)) {
    return text.item.form.quantityUnread;
  }
  if (problem === 'dateInvalid' && !fields.date?.trim()) {
    return text.item.form.dateMissing;
  }
  return text.stock.refusals[problem];
}

export function useDraft(
  initial: ItemFields,
  problems: ItemSaver['problems'],
  onValid: (fields: ItemFields) => Promise<void>,
): Draft {
  const text = useText();
  const today = useToday();
  const [entries] = useState(
    () =>
      Object.fromEntries(
        TYPED_FIELDS.map(field => [field, createRef()]),
      ) as Record<TypedField, Entry>,
  );

  function validate(draft: ItemDraft): FormikErrors<ItemDraft> {
    const fields = fieldsOf(draft, today);
    return Object.fromEntries(
      Object.entries(problems(fields)).map(([field, problem]) => [
        field,
        problemLabel(problem, fields, text),
      ]),
    );
  }

  const formik = useFormik({
    initialValues: draftOf(initial),
    validate,
    // Formik would check each of two changes made together without the other.
    validateOnChange: false,
    onSubmit: draft => onValid(fieldsOf(draft, today)),
  });
  const {values, initialValues} = formik;
  const errors = formik.submitCount > 0 ? validate(values) : {};

  return {
    values,
    initialValues,
    errors,
    fields: fieldsOf(values, today),
    change: patch =>
      Object.entries(patch).forEach(([field, value]) =>
        formik.setFieldValue(field, value),
      ),
    fill: (field, typed) => entries[field].current?.setText(typed),
    entryProps: field => ({
      ref: entries[field],
      testID: `form-${field}`,
      label: text.item.fields[field],
      initialText: initialValues[field],
      error: errors[field],
      onChangeText: typed => formik.setFieldValue(field, typed),
    }),
    submit() {
      const found = validate(values);
      const firstWrong = TYPED_FIELDS.find(field => found[field]);
      if (firstWrong) {
        // Focus scrolls it into sight.
        entries[firstWrong].current?.focus();
      }
      return formik.submitForm();
    },
  };
}
