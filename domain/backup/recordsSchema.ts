import { z } from 'zod';
import {
  dateSchema,
  fileNameSchema,
  hasNoDuplicates,
  idSchema,
  nameSchema,
  positionSchema,
  textSchema,
  timeOfDaySchema,
  timestampSchema,
} from './valueSchemas';

export const timeBudgetSchema = z.literal([10, 20, 30, 60, 120]);
const ratingSchema = z.enum(['safe', 'caution', 'avoid']);
const textListSchema = z.array(textSchema);

const taskShape = {
  position: positionSchema,
  title: nameSchema,
  detail: textSchema,
  estMinutes: z.int().min(1).max(60),
  memberId: idSchema.nullable(),
};

function createRowSchema<Shape extends z.ZodRawShape>(shape: Shape) {
  return z.object({ id: idSchema, ...shape });
}

const memberSchema = createRowSchema({ name: nameSchema });

const roomSchema = createRowSchema({ name: nameSchema, createdAt: timestampSchema });

const roomScanSchema = createRowSchema({
  roomId: idSchema,
  timeBudgetMin: timeBudgetSchema,
  photoUri: fileNameSchema,
  afterPhotoUri: fileNameSchema.nullable(),
  status: z.enum(['pending', 'done', 'failed']),
  errorText: textSchema.nullable(),
  needsNewPhoto: z.boolean(),
  createdAt: timestampSchema,
});

const checklistSchema = createRowSchema({
  source: z.enum(['scan', 'routine', 'manual']),
  scanId: idSchema.nullable(),
  roomId: idSchema.nullable(),
  title: nameSchema,
  createdAt: timestampSchema,
  completedAt: timestampSchema.nullable(),
  lastActiveDate: dateSchema,
});

const taskSchema = createRowSchema({
  checklistId: idSchema,
  ...taskShape,
  done: z.boolean(),
  doneAt: timestampSchema.nullable(),
}).refine((task) => task.done === (task.doneAt !== null), { path: ['doneAt'] });

const pointsEventSchema = createRowSchema({
  kind: z.enum(['task', 'checklistComplete', 'routineComplete']),
  points: z.int().min(0).max(100),
  refId: idSchema,
  roomId: idSchema.nullable(),
  minutes: z.int().min(0).max(60),
  logicalDate: dateSchema,
  createdAt: timestampSchema,
});

const routineSchema = createRowSchema({
  name: nameSchema,
  repeatDays: z.array(z.literal([0, 1, 2, 3, 4, 5, 6])).refine(hasNoDuplicates),
  intervalWeeks: z.int().min(1).max(52),
  startDate: dateSchema,
  reminderTime: timeOfDaySchema.nullable(),
  createdAt: timestampSchema,
});

const routineTaskSchema = createRowSchema({ routineId: idSchema, ...taskShape });

const routineRunSchema = createRowSchema({ routineId: idSchema, date: dateSchema, checklistId: idSchema });

const routineSkipSchema = createRowSchema({ routineId: idSchema, date: dateSchema });

const planEntrySchema = createRowSchema({
  date: dateSchema,
  routineId: idSchema.nullable(),
  checklistId: idSchema.nullable(),
  note: textSchema,
  isNoteOnly: z.boolean(),
}).refine((entry) => (entry.routineId === null) !== (entry.checklistId === null), { path: ['routineId'] });

const pauseSchema = createRowSchema({ startDate: dateSchema, endDate: dateSchema });

const productCheckSchema = createRowSchema({
  productName: textSchema.nullable(),
  labelText: textSchema,
  petRating: ratingSchema,
  childRating: ratingSchema,
  flagged: z.array(z.object({ ingredient: textSchema, reason: textSchema, rating: ratingSchema })),
  findings: z.array(z.object({ title: textSchema, reason: textSchema, rating: ratingSchema })),
  unknownIngredients: textListSchema,
  lookFor: textListSchema,
  tips: textListSchema,
  createdAt: timestampSchema,
});

const recipeSchema = createRowSchema({
  category: z.enum(['glass', 'bathroom', 'kitchen', 'deodorizing', 'floors', 'laundry', 'other']),
  surface: textSchema.nullable(),
  avoid: textListSchema,
  title: textSchema,
  ingredients: z.array(z.object({ name: textSchema, amount: textSchema })),
  steps: textListSchema,
  tips: textListSchema,
  warnings: textListSchema,
  createdAt: timestampSchema,
});

export const recordsSchema = z.object({
  members: z.array(memberSchema),
  rooms: z.array(roomSchema),
  roomScans: z.array(roomScanSchema),
  checklists: z.array(checklistSchema),
  tasks: z.array(taskSchema),
  pointsEvents: z.array(pointsEventSchema),
  routines: z.array(routineSchema),
  routineTasks: z.array(routineTaskSchema),
  routineRuns: z.array(routineRunSchema),
  routineSkips: z.array(routineSkipSchema),
  planEntries: z.array(planEntrySchema),
  pauses: z.array(pauseSchema),
  productChecks: z.array(productCheckSchema),
  recipes: z.array(recipeSchema),
});

/** Every row of an account's database, by table. */
export type BackupRecords = z.infer<typeof recordsSchema>;
export type TableName = keyof BackupRecords;

/** Each table comes after the tables that it refers to. */
export const TABLE_NAMES = recordsSchema.keyof().options;
