/** Returns single-line text without outer or repeated white space. */
export function normalizeLine(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Compares names without regard to case or white space. */
export function isSameName(first: string, second: string): boolean {
  return normalizeLine(first).toLowerCase() === normalizeLine(second).toLowerCase();
}

const numberFormat = new Intl.NumberFormat('en');

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** Returns "1 task" or "2 tasks". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Joins the parts of a caption, such as "6 tasks · 35 min", and omits empty ones. */
export function joinCaption(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
