import { EventEmitter, once } from 'node:events';
import type { LanguageModelV3, LanguageModelV3CallOptions } from '@ai-sdk/provider';
import { expect } from 'vitest';
import { createFakeModel } from '../../dev/fakeModel/createFakeModel.ts';

/** Creates a model whose calls stay in flight until they are aborted or `unblockCalls` is called. */
export function createBlockingModel() {
  const fakeModel = createFakeModel();
  const events = new EventEmitter();
  const calls: LanguageModelV3CallOptions[] = [];
  let isBlocking = true;

  const model: LanguageModelV3 = {
    ...fakeModel,
    async doGenerate(call) {
      calls.push(call);
      if (isBlocking) await once(events, 'unblock', { signal: call.abortSignal });
      return fakeModel.doGenerate(call);
    },
  };

  return {
    model,
    waitForCalls: (callCount: number) => expect.poll(() => calls.length).toBe(callCount),
    unblockCalls() {
      isBlocking = false;
      events.emit('unblock');
    },
  };
}
