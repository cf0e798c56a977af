import { createRoute, z } from '@hono/zod-openapi';
import {
  bearerSecurity,
  describeJsonRequest,
  describeJsonResponse,
  errorResponses,
  userTextSchema,
} from '../../openApi.ts';

const recipeRequestSchema = z
  .object({
    category: z.enum(['glass', 'bathroom', 'kitchen', 'deodorizing', 'floors', 'laundry', 'other']),
    surface: userTextSchema.max(60).optional(),
    avoid: z.array(userTextSchema.min(1).max(40)).max(20),
  })
  .openapi('RecipeRequest');

const sentencesSchema = z.array(z.string().max(400));

export const recipeResultSchema = z
  .strictObject({
    title: z.string().min(1).max(80),
    ingredients: z
      .array(z.strictObject({ name: z.string().min(1).max(120), amount: z.string().max(80) }))
      .min(1),
    steps: sentencesSchema.min(1),
    tips: sentencesSchema,
    warnings: sentencesSchema,
  })
  .openapi('RecipeResult');

export type RecipeRequest = z.infer<typeof recipeRequestSchema>;
export type RecipeResult = z.infer<typeof recipeResultSchema>;

export const recipeRoute = createRoute({
  operationId: 'generateRecipe',
  method: 'post',
  path: '/ai/recipe',
  security: bearerSecurity,
  request: describeJsonRequest(recipeRequestSchema),
  responses: {
    200: describeJsonResponse('A recipe, which the app checks before showing it', recipeResultSchema),
    ...errorResponses,
  },
});
