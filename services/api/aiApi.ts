import type { AxiosInstance } from 'axios';
import type { z } from 'zod';
import type { Result } from '@/types/result';
import type {
  ProductCheckRequest,
  ProductCheckResult,
  RecipeRequest,
  RecipeResult,
  RoomScanRequest,
  RoomScanResult,
} from './generated/types.gen';
import { zProductCheckResult, zRecipeResult, zRoomScanResult } from './generated/zod.gen';
import { buildRequestConfig, parseResponse, type RequestContext } from './httpClient';

/** Longer than the server's default model timeout of 45 s. */
const AI_TIMEOUT_MS = 60_000;

export interface AiApi {
  scanRoom(body: RoomScanRequest, context: RequestContext): Promise<Result<RoomScanResult>>;
  checkProduct(body: ProductCheckRequest, context: RequestContext): Promise<Result<ProductCheckResult>>;
  generateRecipe(body: RecipeRequest, context: RequestContext): Promise<Result<RecipeResult>>;
}

export function createAiApi(http: AxiosInstance): AiApi {
  function createMethod<Value>(path: string, schema: z.ZodType<Value>) {
    return (body: unknown, context: RequestContext): Promise<Result<Value>> => {
      const request = http.post(path, body, { ...buildRequestConfig(context), timeout: AI_TIMEOUT_MS });
      return parseResponse(request, schema, { kind: 'invalidOutput' });
    };
  }

  return {
    scanRoom: createMethod('/ai/room-scan', zRoomScanResult),
    checkProduct: createMethod('/ai/product-check', zProductCheckResult),
    generateRecipe: createMethod('/ai/recipe', zRecipeResult),
  };
}
