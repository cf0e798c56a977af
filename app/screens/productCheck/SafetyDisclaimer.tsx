import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Text } from '@/components/ui/Text';

/** The fixed disclaimer and the Poison help button. `children` is a button to put beside it. */
export function SafetyDisclaimer({ children }: PropsWithChildren): ReactNode {
  const navigation = useNavigation();
  return (
    <>
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.4}>
        Always follow the label. In an emergency, contact a poison service straight away.
      </Text>
      <ButtonRow>
        <Button
          label="Poison help"
          icon="phone"
          variant="danger"
          onPress={() => navigation.navigate('PoisonHelp')}
        />
        {children}
      </ButtonRow>
    </>
  );
}
