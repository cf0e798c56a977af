import { useFormik, type FormikConfig, type FormikContextType, type FormikValues } from 'formik';
import { useState } from 'react';
import type { Failure, Result } from '@/types/result';

interface RequestFormConfig<Values> extends Pick<FormikConfig<Values>, 'initialValues' | 'validationSchema'> {
  sendRequest: (values: Values) => Promise<Result<unknown>>;
}

interface RequestForm<Values> {
  form: FormikContextType<Values>;
  /** Why the latest submission failed. A cancellation does not count. */
  failure: Failure | null;
}

/** A Formik form that submits to the server. */
export function useRequestForm<Values extends FormikValues>({
  sendRequest,
  ...formConfig
}: RequestFormConfig<Values>): RequestForm<Values> {
  const [failure, setFailure] = useState<Failure | null>(null);
  const form = useFormik({
    ...formConfig,
    onReset: () => setFailure(null),
    onSubmit: async (values) => {
      setFailure(null);
      const result = await sendRequest(values);
      if (!result.ok && result.failure.kind !== 'cancelled') setFailure(result.failure);
    },
  });
  return { form, failure };
}
