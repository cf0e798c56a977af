import type { AxiosInstance } from 'axios';
import type { z } from 'zod';
import type { Result } from '@/types/result';
import type { RoomScanRequest, RoomScanResult } from './generated/types.gen';
import { zRoomScanResult } from './generated/zod.gen';
import { buildRequestConfig, parseResponse, type RequestContext } from './httpClient';

/** Longer than the server's default model timeout of 45 s. */
const AI_TIMEOUT_MS = 60_000;

export interface AiApi {
  scanRoom(body: RoomScanRequest, context: RequestContext): Promise<Result<RoomScanResult>>;
}

export function createAiApi(http: AxiosInstance): AiApi {
  function createMethod<Value>(path: string, schema: z.ZodType<Value>) {
    return (body: unknown, context: RequestContext): Promise<Result<Value>> => {
      const request = http.post(path, body, { ...buildRequestConfig(context), timeout: AI_TIMEOUT_MS });
      return parseResponse(request, schema, { kind: 'invalidOutput' });
    };
  }

  return { scanRoom: createMethod('/ai/room-scan', zRoomScanResult) };
}
