import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { SignInScreen } from '@/app/screens/auth/SignInScreen';
import { ChecklistScreen } from '@/app/screens/checklist/ChecklistScreen';
import { StorageErrorScreen } from '@/app/screens/errors/StorageErrorScreen';
import { ScanProgressScreen } from '@/app/screens/scan/ScanProgressScreen';
import { EarlierChecklistsScreen } from '@/app/screens/today/EarlierChecklistsScreen';
import { useAppSelector } from '@/hooks/useStore';
import type { StackParamList } from '@/types/navigation';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

export function StackNavigator(): ReactNode {
  const phase = useAppSelector((state) => state.session.phase);

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {phase === 'signedOut' && <Stack.Screen name="SignIn" component={SignInScreen} />}
      {phase === 'storageFailed' && <Stack.Screen name="StorageError" component={StorageErrorScreen} />}
      {phase === 'signedIn' && (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Checklist" component={ChecklistScreen} />
          <Stack.Screen name="EarlierChecklists" component={EarlierChecklistsScreen} />
          <Stack.Screen name="ScanProgress" component={ScanProgressScreen} options={{ animation: 'fade' }} />
        </>
      )}
    </Stack.Navigator>
  );
}
