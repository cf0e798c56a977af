import { setTimeout } from 'node:timers/promises';
import type { LanguageModelV3, LanguageModelV3CallOptions } from '@ai-sdk/provider';
import { buildProductCheckOutput } from './productCheckOutput.ts';
import { buildRecipeOutput } from './recipeOutput.ts';
import { buildRoomScanOutput } from './roomScanOutput.ts';
import type { AiScenario } from './scenarios.ts';

const STALL_MS = 10 * 60 * 1000;

interface FakeModelOptions {
  latencyMs?: number;
  getScenario?: () => AiScenario;
}

function getInputJson({ prompt }: LanguageModelV3CallOptions): string {
  const parts = prompt.flatMap((message) => (message.role === 'user' ? message.content : []));
  const textPart = parts.find((part) => part.type === 'text');
  if (!textPart) throw new Error('The user message has no text part');
  return textPart.text;
}

function buildOutput(call: LanguageModelV3CallOptions, scenario: AiScenario): unknown {
  if (scenario === 'badShape') return { unexpectedField: true };
  const outputName = call.responseFormat?.type === 'json' ? call.responseFormat.name : undefined;
  const input = JSON.parse(getInputJson(call));
  switch (outputName) {
    case 'room_scan':
      return buildRoomScanOutput(input, scenario);
    case 'product_check':
      return buildProductCheckOutput(input, scenario);
    case 'recipe':
      return buildRecipeOutput(input, scenario);
    default:
      throw new Error(`The fake model has no output named "${outputName}"`);
  }
}

/** Creates a model with canned answers, which needs no API key or network. */
export function createFakeModel({
  latencyMs = 0,
  getScenario = () => 'valid',
}: FakeModelOptions = {}): LanguageModelV3 {
  return {
    specificationVersion: 'v3',
    provider: 'fake',
    modelId: 'fake',
    supportedUrls: {},
    doStream: () => Promise.reject(new Error('The fake model does not stream')),
    async doGenerate(call) {
      const scenario = getScenario();
      await setTimeout(scenario === 'timeout' ? STALL_MS : latencyMs, undefined, {
        signal: call.abortSignal,
      });
      if (scenario === 'serverError') throw new Error('Scenario "serverError" is selected');
      return {
        content: [{ type: 'text', text: JSON.stringify(buildOutput(call, scenario)) }],
        finishReason: { unified: 'stop', raw: 'stop' },
        usage: {
          inputTokens: { total: 0, noCache: 0, cacheRead: 0, cacheWrite: 0 },
          outputTokens: { total: 0, text: 0, reasoning: 0 },
        },
        warnings: [],
      };
    },
  };
}
