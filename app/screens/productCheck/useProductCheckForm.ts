import { useNavigation } from '@react-navigation/native';
import { useFormik, type FormikProps } from 'formik';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useShowToast } from '@/context/ToastContext';
import { labelFormSchema } from '@/domain/safety/labelFormSchema';
import { toProductLabel } from '@/domain/safety/productCheck';
import { useAppDispatch } from '@/hooks/useStore';
import { checkProduct, type ProductCheckOutcome } from '@/store/productChecks/checkProduct';
import type { LabelDraft } from '@/types/navigation';
import type { ProductCheck } from '@/types/safety';

const initialValues: LabelDraft = { labelText: '', productName: '' };

interface ProductCheckFormState {
  form: FormikProps<LabelDraft>;
  /** Null once the form differs from the submitted values, which are all that an outcome describes. */
  outcome: ProductCheckOutcome | null;
  clearOutcome: () => void;
}

/** Opens the result of each check, or links to it from a toast when the user has left the screen. */
export function useProductCheckForm(initialDraft: LabelDraft | undefined): ProductCheckFormState {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const [submission, setSubmission] = useState<{ values: LabelDraft; outcome: ProductCheckOutcome }>();
  const form = useFormik({ initialValues, validationSchema: labelFormSchema, onSubmit: submitLabel });
  const { setValues } = form;

  // Formik's initialValues stay empty, because `dirty` and `resetForm` refer to them.
  useEffect(() => {
    if (initialDraft) void setValues(initialDraft);
  }, [initialDraft, setValues]);

  function showResult(check: ProductCheck): void {
    const openResult = () => navigation.navigate('SafetyResult', { check });
    if (navigation.isFocused()) openResult();
    else showToast({ message: 'Your result is ready.', action: { label: 'Open', onPress: openResult } });
  }

  async function submitLabel(values: LabelDraft): Promise<void> {
    Keyboard.dismiss();
    const outcome = await dispatch(checkProduct(toProductLabel(labelFormSchema.cast(values))));
    setSubmission({ values, outcome });
    if (outcome.ok) showResult(outcome.check);
  }

  return {
    form,
    outcome: submission?.values === form.values ? submission.outcome : null,
    clearOutcome: () => setSubmission(undefined),
  };
}
