import { useNavigation } from 'expo-router';
import { useState } from 'react';
import type * as z from 'zod';

import { useForm, type Form, type SubmittedForm } from '@/hooks/useForm';
import { ApiError, describeApiError } from '@/lib/api/apiError';

interface AccountFormOptions<Values, Fields> {
  initialValues: Values;
  schema: z.ZodType<Fields, Values>;
  /** The field under which the server's message for each error code appears. */
  fieldNamesByErrorCode?: Record<string, keyof NoInfer<Values>>;
  describeError?: (error: ApiError) => string;
  onSubmit: (form: SubmittedForm<Fields>) => Promise<void>;
}

/** A form that submits to the server, and shows its ApiError until the grower edits a field or submits again. */
export function useAccountForm<Values extends object, Fields extends object>({
  fieldNamesByErrorCode = {},
  describeError = describeApiError,
  onSubmit,
  ...formOptions
}: AccountFormOptions<Values, Fields>): Form<Values> {
  const navigation = useNavigation();
  const [apiError, setApiError] = useState<ApiError | null>(null);
  const rejectedFieldName = apiError?.code ? fieldNamesByErrorCode[apiError.code] : undefined;

  const form = useForm<Values, Fields>({
    ...formOptions,
    async onSubmit(submittedForm) {
      setApiError(null);
      try {
        await onSubmit({
          ...submittedForm,
          completeSubmission() {
            // The grower can close the form while the request is under way.
            if (navigation.isFocused()) submittedForm.completeSubmission();
          },
        });
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        setApiError(error);
      }
    },
  });

  return {
    ...form,
    errorSummary: apiError && rejectedFieldName === undefined ? describeError(apiError) : null,
    bindField(name) {
      const field = form.bindField(name);
      return {
        value: field.value,
        error: name === rejectedFieldName ? apiError?.message : field.error,
        onChange(value) {
          setApiError(null);
          field.onChange(value);
        },
      };
    },
  };
}
