export interface DataSize {
  dayCount: number;
  /** Each has eight tasks. */
  checklistCount: number;
  routineCount: number;
  productCheckCount: number;
  recipeCount: number;
}

/** Two in five checklists come from a scan. */
export const DATA_SIZES = {
  month: { dayCount: 30, checklistCount: 41, routineCount: 6, productCheckCount: 4, recipeCount: 3 },
  year: { dayCount: 365, checklistCount: 500, routineCount: 3, productCheckCount: 50, recipeCount: 30 },
  decade: {
    dayCount: 3650,
    checklistCount: 5000,
    routineCount: 30,
    productCheckCount: 500,
    recipeCount: 300,
  },
} satisfies Record<string, DataSize>;
