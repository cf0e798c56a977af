import { createRoute, z } from '@hono/zod-openapi';
import {
  bearerSecurity,
  describeJsonRequest,
  describeJsonResponse,
  errorResponses,
  userTextSchema,
} from '../../openApi.ts';

const productCheckRequestSchema = z
  .object({ labelText: userTextSchema.min(15).max(8000), productName: userTextSchema.max(80).optional() })
  .openapi('ProductCheckRequest');

const ratingSchema = z.enum(['safe', 'caution', 'avoid']);

export const productCheckResultSchema = z
  .strictObject({
    // First, so that the model states its evidence before it rates.
    flagged: z.array(z.strictObject({ ingredient: z.string().max(200), reason: z.string().max(400) })),
    petRating: ratingSchema,
    childRating: ratingSchema,
    lookFor: z.array(z.string().max(400)),
    tips: z.array(z.string().max(400)),
  })
  .openapi('ProductCheckResult');

export type ProductCheckRequest = z.infer<typeof productCheckRequestSchema>;
export type ProductCheckResult = z.infer<typeof productCheckResultSchema>;

export const productCheckRoute = createRoute({
  operationId: 'checkProduct',
  method: 'post',
  path: '/ai/product-check',
  security: bearerSecurity,
  request: describeJsonRequest(productCheckRequestSchema),
  responses: {
    200: describeJsonResponse(
      'The model’s assessment, which the app may make stricter',
      productCheckResultSchema,
    ),
    ...errorResponses,
  },
});
