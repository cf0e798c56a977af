import { object } from 'yup';
import { createLineSchema, createParagraphSchema } from '@/domain/formSchemas';
import { MAX_LENGTH, MIN_LABEL_LENGTH } from '@/domain/limits';

export const labelFormSchema = object({
  labelText: createParagraphSchema(MAX_LENGTH.labelText).min(
    MIN_LABEL_LENGTH,
    'That’s too little to check. Take a clearer photo, or type the ingredients.',
  ),
  productName: createLineSchema(MAX_LENGTH.productName),
});
