import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlatformSignIn } from '@/components/account/PlatformSignIn';
import { Logo } from '@/components/illustrations/Logo';
import { Divider } from '@/components/ui/Divider';
import { Hero } from '@/components/ui/Hero';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/layout';
import { SignInForm } from './SignInForm';

export function SignInScreen(): ReactNode {
  const hero = (
    <Hero>
      <View style={styles.brand}>
        <Logo size={48} />
        <Text variant="subtitle" color="onHeader">
          Roomglint
        </Text>
      </View>
      <View style={styles.tagline}>
        <Text role="heading" variant="title" color="onHeader">
          {'Snap a room.\nKnow where to start.'}
        </Text>
        <Text color="onHeaderMuted">A cleaning list that fits the time you have.</Text>
      </View>
    </Hero>
  );

  const separator = (
    <View style={styles.separator}>
      <View style={styles.line}>
        <Divider />
      </View>
      <Text variant="caption" color="textMuted">
        or
      </Text>
      <View style={styles.line}>
        <Divider />
      </View>
    </View>
  );

  return (
    <Screen hero={hero}>
      <SignInForm />
      <PlatformSignIn header={separator} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  tagline: { gap: spacing.sm, paddingBottom: spacing.sm },
  separator: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  line: { flex: 1 },
});
