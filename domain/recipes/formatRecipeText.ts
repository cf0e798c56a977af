import type { RecipeContent } from '@/types/recipe';

function formatSection(heading: string, lines: string[]): string {
  return lines.length > 0 ? [heading, ...lines].join('\n') : '';
}

function formatBullet(text: string): string {
  return `• ${text}`;
}

/** Returns the recipe as plain text for the share sheet. Warnings come first, as they do on screen. */
export function formatRecipeText({ title, ingredients, steps, tips, warnings }: RecipeContent): string {
  const ingredientLines = ingredients.map(({ name, amount }) => (amount ? `${name}: ${amount}` : name));
  const stepLines = steps.map((step, index) => `${index + 1}. ${step}`);
  const sections = [
    title,
    formatSection('Warnings', warnings.map(formatBullet)),
    formatSection('Ingredients', ingredientLines.map(formatBullet)),
    formatSection('Steps', stepLines),
    formatSection('Tips', tips.map(formatBullet)),
  ];
  return sections.filter(Boolean).join('\n\n');
}
