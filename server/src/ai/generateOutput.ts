import {
  generateText,
  NoObjectGeneratedError,
  NoOutputGeneratedError,
  Output,
  type Schema,
  type UserContent,
} from 'ai';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../errors.ts';
import type { JpegBase64 } from './roomScan/contract.ts';

const MAX_OUTPUT_TOKENS = 8192;

export interface ModelRequest<Result> {
  /** Identifies the output schema to the provider. */
  name: string;
  /** The system prompt. It never contains text from the user. */
  instructions: string;
  /** Sent as one JSON value, so that the user's text cannot pass for instructions. */
  input: Record<string, unknown>;
  /**
   * Not decoded, which saves two copies of the photo. The AI SDK downloads an image string that parses as
   * a URL; the branded type admits validated base64 only.
   */
  jpegBase64?: JpegBase64;
  /** Create it once with `zodSchema`, which then caches the conversion to JSON Schema. */
  outputSchema: Schema<Result>;
}

function buildUserContent({ input, jpegBase64 }: ModelRequest<unknown>): UserContent {
  const textPart = { type: 'text', text: JSON.stringify(input) } as const;
  return jpegBase64 ? [{ type: 'image', image: jpegBase64, mediaType: 'image/jpeg' }, textPart] : [textPart];
}

/** Calls the model once, and returns its schema-valid output. The app owns the retry. */
export async function generateOutput<Result>(
  { model, config }: Pick<Dependencies, 'model' | 'config'>,
  request: ModelRequest<Result>,
  clientSignal: AbortSignal,
): Promise<Result> {
  const timeoutSignal = AbortSignal.timeout(config.AI_TIMEOUT_MS);
  try {
    const result = await generateText({
      model,
      system: request.instructions,
      messages: [{ role: 'user', content: buildUserContent(request) }],
      output: Output.object({ name: request.name, schema: request.outputSchema }),
      maxOutputTokens: MAX_OUTPUT_TOKENS,
      maxRetries: 0,
      abortSignal: AbortSignal.any([timeoutSignal, clientSignal]),
      // OpenAI stores requests by default.
      providerOptions: { openai: { store: false } },
    });
    // This getter throws NoOutputGeneratedError after a refusal or truncation.
    return result.output;
  } catch (cause) {
    if (NoObjectGeneratedError.isInstance(cause) || NoOutputGeneratedError.isInstance(cause)) {
      throw new ApiError('invalid_model_output', `The model output does not match ${request.name}.`, {
        cause,
      });
    }
    if (timeoutSignal.aborted) {
      throw new ApiError('model_timeout', `The model did not answer in ${config.AI_TIMEOUT_MS} ms.`, {
        cause,
      });
    }
    throw new ApiError('model_unavailable', 'The model request failed.', { cause });
  }
}
