import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type ScanSegment = 'room' | 'product';
export type PlanSegment = 'week' | 'routines';

export type TabParamList = {
  Today: undefined;
  Scan: { segment: ScanSegment; recoveredPhotoUri?: string } | undefined;
  Plan: { segment: PlanSegment } | undefined;
  Recipes: undefined;
  Profile: undefined;
};

export type StackParamList = {
  SignIn: undefined;
  StorageError: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Checklist: { checklistId: string };
  EarlierChecklists: undefined;
  ScanProgress: { scanId: string };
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
