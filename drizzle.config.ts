import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'sqlite',
  casing: 'snake_case',
  schema: './storage/schema/index.ts',
  out: './storage/migrations',
});
