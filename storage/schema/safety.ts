import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Recipe, RecipeCategory } from '@/types/recipe';
import type { FlaggedIngredient, LabelFinding, Rating } from '@/types/safety';
import { idColumn } from './columns';

export const productChecks = sqliteTable(
  'product_checks',
  {
    ...idColumn,
    productName: text(),
    labelText: text().notNull(),
    petRating: text().$type<Rating>().notNull(),
    childRating: text().$type<Rating>().notNull(),
    flagged: text({ mode: 'json' }).$type<FlaggedIngredient[]>().notNull(),
    findings: text({ mode: 'json' }).$type<LabelFinding[]>().notNull(),
    unknownIngredients: text({ mode: 'json' }).$type<string[]>().notNull(),
    lookFor: text({ mode: 'json' }).$type<string[]>().notNull(),
    tips: text({ mode: 'json' }).$type<string[]>().notNull(),
    createdAt: integer().notNull(),
  },
  (table) => [index('product_checks_created_at_index').on(table.createdAt, table.id)],
);

export const recipes = sqliteTable(
  'recipes',
  {
    ...idColumn,
    category: text().$type<RecipeCategory>().notNull(),
    surface: text(),
    avoid: text({ mode: 'json' }).$type<string[]>().notNull(),
    title: text().notNull(),
    ingredients: text({ mode: 'json' }).$type<Recipe['ingredients']>().notNull(),
    steps: text({ mode: 'json' }).$type<string[]>().notNull(),
    tips: text({ mode: 'json' }).$type<string[]>().notNull(),
    warnings: text({ mode: 'json' }).$type<string[]>().notNull(),
    createdAt: integer().notNull(),
  },
  (table) => [index('recipes_created_at_index').on(table.createdAt)],
);
