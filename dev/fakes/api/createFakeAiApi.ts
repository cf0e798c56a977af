import { createFailure, createSuccess } from '@/domain/result';
import { buildProductCheckOutput } from '@/server/dev/fakeModel/productCheckOutput';
import { buildRecipeOutput } from '@/server/dev/fakeModel/recipeOutput';
import { buildRoomScanOutput } from '@/server/dev/fakeModel/roomScanOutput';
import type { AiScenario } from '@/server/dev/fakeModel/scenarios';
import type { AiApi } from '@/services/api/aiApi';
import type { RequestContext } from '@/services/api/httpClient';
import type { Result } from '@/types/result';
import type { DevControls } from '@/dev/devControls';

export function createFakeAiApi(controls: DevControls, isTokenValid: (token: string) => boolean): AiApi {
  function createMethod<Body, Output>(buildOutput: (body: Body, scenario: AiScenario) => Output) {
    return async (body: Body, { token }: RequestContext): Promise<Result<Output>> => {
      const scenario = controls.aiScenario;
      if (!isTokenValid(token)) return createFailure({ kind: 'invalidSession' });
      if (scenario === 'badShape') return createFailure({ kind: 'invalidOutput' });
      if (scenario === 'timeout' || scenario === 'serverError') return createFailure({ kind: 'connection' });
      return createSuccess(buildOutput(body, scenario));
    };
  }

  return {
    scanRoom: createMethod(buildRoomScanOutput),
    checkProduct: createMethod(buildProductCheckOutput),
    generateRecipe: createMethod(buildRecipeOutput),
  };
}
