import { createRoute, z } from '@hono/zod-openapi';
import {
  bearerSecurity,
  describeJsonRequest,
  describeJsonResponse,
  errorResponses,
  userTextSchema,
} from '../../openApi.ts';

const TIME_BUDGETS_MIN = [10, 20, 30, 60, 120] as const;

/** The JPEG signature FF D8 FF in base64. */
const JPEG_PREFIX = '/9j/';
const NON_BASE64_CHARACTER = /[^A-Za-z0-9+/=]/;

const jpegBase64Schema = z
  .string()
  .refine(
    (text) => text.startsWith(JPEG_PREFIX) && !NON_BASE64_CHARACTER.test(text),
    'Must be a JPEG file in base64, with no data: prefix',
  )
  .brand('JpegBase64');

// Strict, because megabytes of parsed JSON in an unknown field would stay in memory during the model call.
const roomScanRequestSchema = z
  .strictObject({
    imageBase64: jpegBase64Schema.openapi({ description: 'A JPEG file in base64, with no data: prefix' }),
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

export type JpegBase64 = z.infer<typeof jpegBase64Schema>;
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
