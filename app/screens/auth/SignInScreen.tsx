import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Logo } from '@/components/illustrations/Logo';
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

  return (
    <Screen hero={hero}>
      <SignInForm />
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  tagline: { gap: spacing.sm, paddingBottom: spacing.sm },
});
