import { createRoute, z } from '@hono/zod-openapi';
import {
  bearerSecurity,
  describeJsonRequest,
  describeJsonResponse,
  errorResponses,
  userTextSchema,
} from '../../openApi.ts';

const TIME_BUDGETS_MIN = [10, 20, 30, 60, 120] as const;

const roomScanRequestSchema = z
  .object({
    imageBase64: z.string().openapi({ description: 'A JPEG file in base64, with no data: prefix' }),
    // Without the override, the OpenAPI document lists only the first value.
    timeBudgetMin: z.literal(TIME_BUDGETS_MIN).openapi({ type: 'integer', enum: [...TIME_BUDGETS_MIN] }),
    roomName: userTextSchema.max(40).optional(),
  })
  .openapi('RoomScanRequest');

export const roomScanResultSchema = z
  .strictObject({
    isRoomVisible: z.boolean(),
    tasks: z.array(
      z.strictObject({
        title: z.string().max(80),
        detail: z.string().max(300),
        estMinutes: z.int().min(1).max(60),
      }),
    ),
  })
  .openapi('RoomScanResult');

export type RoomScanRequest = z.infer<typeof roomScanRequestSchema>;
export type RoomScanResult = z.infer<typeof roomScanResultSchema>;

export const roomScanRoute = createRoute({
  operationId: 'scanRoom',
  method: 'post',
  path: '/ai/room-scan',
  security: bearerSecurity,
  request: describeJsonRequest(roomScanRequestSchema),
  responses: {
    200: describeJsonResponse('Tasks for the room, highest impact first', roomScanResultSchema),
    ...errorResponses,
  },
});
