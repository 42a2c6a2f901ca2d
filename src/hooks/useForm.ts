import { useFormik } from 'formik';
import { useState } from 'react';
import type * as z from 'zod';

import { playSuccessHaptic } from '@/lib/platform/haptics';

import { useAsyncAction } from './useAsyncAction';
import { useLeaveGuard, type LeaveGuard } from './useLeaveGuard';

export interface FormSubmission {
  submitForm: () => void;
  isSubmitting: boolean;
  /** Shown beside the save button, because the invalid field may be out of view. */
  errorSummary: string | null;
}

export interface FieldBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
}

export interface Form<Values> extends FormSubmission, Pick<LeaveGuard, 'leaveScreen'> {
  values: Values;
  setValues: (changes: Partial<Values>) => void;
  bindField: <Name extends keyof Values & string>(name: Name) => FieldBinding<Values[Name]>;
}

export interface SubmittedForm<Fields> {
  fields: Fields;
  /** The fields that the grower changed. Saving only these keeps the stored value of the others. */
  changedFields: Partial<Fields>;
  /** Call after saving. It confirms the save with a haptic, and leaves without asking about changes. */
  completeSubmission: LeaveGuard['leaveScreen'];
}

interface FormOptions<Values, Fields> {
  /** Read once, when the form mounts. */
  initialValues: Values;
  /** Validates the input values and converts them to the fields to store. */
  schema: z.ZodType<Fields, Values>;
  onSubmit: (form: SubmittedForm<Fields>) => Promise<void>;
  /** For a screen that stays open after saving: leaving it no longer asks about changes. */
  isSaved?: boolean;
}

function pickChangedFields<Fields extends object>(fields: Fields, initialFields: Fields | undefined): Partial<Fields> {
  const changedEntries = Object.entries(fields).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(initialFields?.[name as keyof Fields]),
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}

/** A form that shows errors from the first save on, saves once, and asks before its changes are discarded. */
export function useForm<Values extends object, Fields extends object>({
  initialValues,
  schema,
  onSubmit,
  isSaved = false,
}: FormOptions<Values, Fields>): Form<Values> {
  const [initialFields] = useState(() => schema.safeParse(initialValues).data);
  const formik = useFormik<Values>({ initialValues, onSubmit: submitValidValues });
  const { leaveScreen, hasLeftScreen } = useLeaveGuard(formik.dirty && !isSaved);
  const submitAction = useAsyncAction(formik.submitForm);
  const issues = formik.submitCount > 0 ? (schema.safeParse(formik.values).error?.issues ?? []) : [];

  async function submitValidValues(values: Values): Promise<void> {
    const fields = schema.safeParse(values).data;
    if (!fields || hasLeftScreen()) return;
    await onSubmit({
      fields,
      changedFields: pickChangedFields(fields, initialFields),
      completeSubmission(navigate) {
        playSuccessHaptic();
        leaveScreen(navigate);
      },
    });
  }

  return {
    values: formik.values,
    setValues: (changes) => void formik.setValues((values) => ({ ...values, ...changes }), false),
    bindField: (name) => ({
      value: formik.values[name],
      onChange: (value) => void formik.setFieldValue(name, value, false),
      error: issues.find(({ path }) => path[0] === name)?.message,
    }),
    submitForm: submitAction.runAction,
    isSubmitting: submitAction.isPending,
    errorSummary: issues.length > 0 ? 'Check the marked fields.' : null,
    leaveScreen,
  };
}
