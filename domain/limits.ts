/** Maximum lengths in characters. */
export const MAX_LENGTH = {
  roomName: 40,
  checklistTitle: 60,
  taskTitle: 80,
  taskDetail: 300,
  password: 128,
} as const;

export const MIN_PASSWORD_LENGTH = 8;

export const TASK_MINUTES = { min: 1, max: 60 } as const;
