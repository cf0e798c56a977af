/** Maximum lengths in characters. */
export const MAX_LENGTH = {
  roomName: 40,
  checklistTitle: 60,
  taskTitle: 80,
  taskDetail: 300,
  memberName: 30,
  routineName: 60,
  planNote: 120,
  productName: 80,
  labelText: 8000,
  recipeSurface: 60,
  avoidedIngredient: 40,
  password: 128,
} as const;

export const MIN_PASSWORD_LENGTH = 8;

export const TASK_MINUTES = { min: 1, max: 60 } as const;

export const MIN_LABEL_LENGTH = 15;

export const MAX_AVOIDED_INGREDIENT_COUNT = 20;
