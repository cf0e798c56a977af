import { createAnthropic } from '@ai-sdk/anthropic';
import { createOpenAI } from '@ai-sdk/openai';
import { createOpenAICompatible } from '@ai-sdk/openai-compatible';
import type { ModelConfig } from '../config.ts';
import type { Model } from '../dependencies.ts';

export function createModel(config: ModelConfig): Model {
  const apiKey = config.AI_API_KEY;
  switch (config.AI_PROVIDER) {
    case 'anthropic':
      return createAnthropic({ apiKey, baseURL: config.AI_BASE_URL })(config.AI_MODEL);
    case 'openai':
      return createOpenAI({ apiKey, baseURL: config.AI_BASE_URL })(config.AI_MODEL);
    case 'openai-compatible':
      return createOpenAICompatible({
        name: 'compatible',
        apiKey,
        baseURL: config.AI_BASE_URL,
        // The provider omits the output schema from the request by default.
        supportsStructuredOutputs: true,
      })(config.AI_MODEL);
  }
}
