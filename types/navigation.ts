import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { TaskContent } from './checklist';
import type { Recipe } from './recipe';
import type { ProductCheck, ProductLabel } from './safety';

export type ScanSegment = 'room' | 'product';
export type PlanSegment = 'week' | 'routines';

/** The product form's text, before validation. */
export type LabelDraft = Required<ProductLabel>;

export type TabParamList = {
  Today: undefined;
  Scan: { segment: ScanSegment; recoveredPhotoUri?: string; recoveredDraft?: LabelDraft } | undefined;
  Plan: { segment: PlanSegment } | undefined;
  Recipes: undefined;
  Profile: undefined;
};

export type StackParamList = {
  SignIn: undefined;
  ResetPassword: { email: string };
  StorageError: undefined;
  DeletionProgress: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Checklist: { checklistId: string };
  EarlierChecklists: undefined;
  ScanProgress: { scanId: string };
  Focus: { checklistId: string };
  Summary: { checklistId: string };
  Rooms: undefined;
  Room: { roomId: string };
  History: undefined;
  /** `check` may not be saved yet. */
  SafetyResult: { check: ProductCheck };
  PoisonHelp: undefined;
  Household: undefined;
  /** `recipe` may not be saved yet. */
  RecipeDetail: { recipe: Recipe };
  RoutineEditor: { routineId: string } | { draft: { name: string; tasks: TaskContent[] } };
  ReminderSettings: undefined;
  Backup: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging types useNavigation.
    interface RootParamList extends StackParamList {}
  }
}
