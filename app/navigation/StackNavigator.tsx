import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { DeleteAccountScreen } from '@/app/screens/account/DeleteAccountScreen';
import { DeletionProgressScreen } from '@/app/screens/account/DeletionProgressScreen';
import { PrivacyScreen } from '@/app/screens/account/PrivacyScreen';
import { ResetPasswordScreen } from '@/app/screens/auth/ResetPasswordScreen';
import { SignInScreen } from '@/app/screens/auth/SignInScreen';
import { BackupScreen } from '@/app/screens/backup/BackupScreen';
import { ChecklistScreen } from '@/app/screens/checklist/ChecklistScreen';
import { StorageErrorScreen } from '@/app/screens/errors/StorageErrorScreen';
import { FocusScreen } from '@/app/screens/focus/FocusScreen';
import { HistoryScreen } from '@/app/screens/history/HistoryScreen';
import { HouseholdScreen } from '@/app/screens/household/HouseholdScreen';
import { PoisonHelpScreen } from '@/app/screens/poisonHelp/PoisonHelpScreen';
import { SafetyResultScreen } from '@/app/screens/productCheck/SafetyResultScreen';
import { RecipeDetailScreen } from '@/app/screens/recipes/RecipeDetailScreen';
import { ReminderSettingsScreen } from '@/app/screens/reminders/ReminderSettingsScreen';
import { RoomScreen } from '@/app/screens/rooms/RoomScreen';
import { RoomsScreen } from '@/app/screens/rooms/RoomsScreen';
import { RoutineEditorScreen } from '@/app/screens/routines/RoutineEditorScreen';
import { ScanProgressScreen } from '@/app/screens/scan/ScanProgressScreen';
import { SummaryScreen } from '@/app/screens/summary/SummaryScreen';
import { EarlierChecklistsScreen } from '@/app/screens/today/EarlierChecklistsScreen';
import { useAppSelector } from '@/hooks/useStore';
import type { StackParamList } from '@/types/navigation';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

export function StackNavigator(): ReactNode {
  const phase = useAppSelector((state) => state.session.phase);

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {phase === 'signedOut' && (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        </>
      )}
      {phase === 'storageFailed' && <Stack.Screen name="StorageError" component={StorageErrorScreen} />}
      {phase === 'deleting' && <Stack.Screen name="DeletionProgress" component={DeletionProgressScreen} />}
      {phase === 'signedIn' && (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Checklist" component={ChecklistScreen} />
          <Stack.Screen name="EarlierChecklists" component={EarlierChecklistsScreen} />
          <Stack.Screen name="ScanProgress" component={ScanProgressScreen} options={{ animation: 'fade' }} />
          <Stack.Screen name="Focus" component={FocusScreen} options={{ animation: 'fade' }} />
          <Stack.Screen name="Summary" component={SummaryScreen} options={{ animation: 'fade' }} />
          <Stack.Screen name="Rooms" component={RoomsScreen} />
          <Stack.Screen name="Room" component={RoomScreen} />
          <Stack.Screen name="History" component={HistoryScreen} />
          <Stack.Screen name="SafetyResult" component={SafetyResultScreen} />
          <Stack.Screen name="PoisonHelp" component={PoisonHelpScreen} />
          <Stack.Screen name="Household" component={HouseholdScreen} />
          <Stack.Screen name="RecipeDetail" component={RecipeDetailScreen} />
          <Stack.Screen name="RoutineEditor" component={RoutineEditorScreen} />
          <Stack.Screen name="ReminderSettings" component={ReminderSettingsScreen} />
          <Stack.Screen name="Backup" component={BackupScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
