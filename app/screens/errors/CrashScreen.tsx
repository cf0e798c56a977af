import { useEffect, type ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';
import { ErrorState } from '@/components/ui/ErrorState';
import { useServices } from '@/context/ServicesContext';
import { createStylesHook } from '@/theme/createStylesHook';
import { spacing } from '@/theme/layout';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const styles = useStyles();
  const { splashScreen } = useServices();
  useEffect(() => splashScreen.hide(), [splashScreen]);

  return (
    <View style={styles.screen}>
      <ErrorState title="Something went wrong" onRetry={resetErrorBoundary} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, padding: spacing.screen, backgroundColor: colors.background },
}));
