import { Hono } from 'hono';
import { createModel } from '../../src/ai/createModel.ts';
import { listenOnLoopback } from './listenOnLoopback.ts';

function buildAnthropicBody(content: object[], stopReason: string) {
  return {
    type: 'message',
    id: 'msg_1',
    content,
    stop_reason: stopReason,
    usage: { input_tokens: 1, output_tokens: 1 },
  };
}

function buildOpenAiBody(text: string, incompleteReason?: string) {
  const content = [{ type: 'output_text', text, annotations: [] }];
  return {
    id: 'resp_1',
    created_at: 1,
    output: [{ type: 'message', role: 'assistant', id: 'msg_1', content }],
    incomplete_details: incompleteReason ? { reason: incompleteReason } : null,
    usage: { input_tokens: 1, output_tokens: 1 },
  };
}

function buildChatCompletionBody(message: object, finishReason: string) {
  return { choices: [{ message: { role: 'assistant', ...message }, finish_reason: finishReason }] };
}

/** Each provider's wire format for a complete answer, a truncated one and a refusal. */
export const providers = [
  {
    name: 'anthropic',
    modelId: 'claude-sonnet-4-5',
    buildAnswer: (text: string) => buildAnthropicBody([{ type: 'text', text }], 'end_turn'),
    buildTruncation: (text: string) => buildAnthropicBody([{ type: 'text', text }], 'max_tokens'),
    buildRefusal: () => buildAnthropicBody([], 'refusal'),
  },
  {
    name: 'openai',
    modelId: 'gpt-4.1',
    buildAnswer: (text: string) => buildOpenAiBody(text),
    buildTruncation: (text: string) => buildOpenAiBody(text, 'max_output_tokens'),
    buildRefusal: () => ({
      ...buildOpenAiBody(''),
      output: [
        { type: 'message', role: 'assistant', id: 'msg_1', content: [{ type: 'refusal', refusal: 'No.' }] },
      ],
    }),
  },
  {
    name: 'openai-compatible',
    modelId: 'local-vision',
    buildAnswer: (content: string) => buildChatCompletionBody({ content }, 'stop'),
    buildTruncation: (content: string) => buildChatCompletionBody({ content }, 'length'),
    buildRefusal: () => buildChatCompletionBody({ content: null, refusal: 'No.' }, 'stop'),
  },
] as const;

/** Starts a mock of the provider's HTTP API, and returns the provider's real client pointed at it. */
export async function startMockProvider(
  provider: (typeof providers)[number],
  createResponse: (request: Request) => Response | Promise<Response>,
) {
  const requestBodies: string[] = [];
  const url = await listenOnLoopback(
    new Hono().post('*', async (context) => {
      requestBodies.push(await context.req.text());
      return createResponse(context.req.raw);
    }),
  );
  const modelConfig = {
    AI_PROVIDER: provider.name,
    AI_MODEL: provider.modelId,
    AI_API_KEY: 'test-key',
    AI_BASE_URL: url,
  };
  return { model: createModel(modelConfig), modelConfig, requestBodies };
}
