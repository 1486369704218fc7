import { zodResolver } from '@hookform/resolvers/zod';
import type { ParseKeys } from 'i18next';
import { useState } from 'react';
import { useForm, type DefaultValues, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { ApiError } from '@/api/ApiError';
import { useAction } from '@/hooks/useAction';

import { useRequestErrorKey } from './useRequestErrorKey';

interface RequestFormOptions<Values, Output> {
  /** Names the request in crash reports. */
  operation: string;
  schema: z.ZodType<Output, Values>;
  defaultValues: NoInfer<Values>;
  send(output: Output): Promise<void>;
}

/**
 * A validated form that is sent to the server. A refusal that names a field appears beside that
 * field, and any other failure is returned as `error`.
 */
export function useRequestForm<Values extends FieldValues, Output>({
  operation,
  schema,
  defaultValues,
  send,
}: RequestFormOptions<Values, Output>) {
  const { t } = useTranslation();
  const getErrorKey = useRequestErrorKey(operation);
  const [errorKey, setErrorKey] = useState<ParseKeys>();
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: defaultValues as DefaultValues<Values>,
  });

  async function sendOutput(output: Output): Promise<void> {
    try {
      await send(output);
    } catch (error) {
      const refusedFields = error instanceof ApiError ? error.fields : [];
      const fieldName = refusedFields.find((name) => name in defaultValues);
      if (fieldName) form.setError(fieldName as FieldPath<Values>, { message: getErrorKey(error) });
      else setErrorKey(getErrorKey(error));
    }
  }

  const { run, isRunning } = useAction(operation, () => {
    setErrorKey(undefined);
    return form.handleSubmit(sendOutput)();
  });

  return {
    control: form.control,
    getValues: form.getValues,
    reset: () => form.reset(),
    isDirty: form.formState.isDirty,
    isSubmitting: isRunning,
    error: errorKey && t(errorKey),
    submit: () => void run(),
  };
}
