import { string, type AnyObject, type StringSchema } from 'yup';
import { MAX_LENGTH, MIN_PASSWORD_LENGTH } from './limits';
import { formatNumber, normalizeLine } from './text';

/** Defaults to '', because Formik passes an empty field to the schema as undefined. */
export type TextSchema = StringSchema<string, AnyObject, '', 'd'>;

function describeMaxLength({ max }: { max: number }): string {
  return `Use ${formatNumber(max)} characters or fewer.`;
}

/** Validates one line of text, which is optional without a `requiredMessage`. */
export function createLineSchema(maxLength: number, requiredMessage?: string): TextSchema {
  const schema = string().defined().default('').transform(normalizeLine).max(maxLength, describeMaxLength);
  return requiredMessage ? schema.required(requiredMessage) : schema;
}

/** Validates optional text that keeps its line breaks. */
export function createParagraphSchema(maxLength: number): TextSchema {
  return string().defined().default('').trim().max(maxLength, describeMaxLength);
}

export const emailSchema = string()
  .trim()
  .required('Enter your e-mail.')
  .matches(/^[^\s@]+@[^\s@]+\.[^\s@.]{2,}$/, {
    message: 'That doesn’t look like an e-mail address.',
    excludeEmptyString: true,
  });

export const passwordSchema = string()
  .required('Enter your password.')
  .max(MAX_LENGTH.password, describeMaxLength);

export const newPasswordSchema = passwordSchema
  .required('Choose a password.')
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`);

export const roomNameSchema = createLineSchema(MAX_LENGTH.roomName, 'Give the room a name.');
