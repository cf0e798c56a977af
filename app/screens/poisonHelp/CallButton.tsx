import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useServices } from '@/context/ServicesContext';
import { useColors } from '@/theme/colors';
import { radius, size, spacing } from '@/theme/layout';

interface CallButtonProps {
  tone: 'danger' | 'primary';
  title: string;
  phoneNumber: string;
  detail?: string;
}

/** A large button that opens the dialer. It shows the number, for a device that cannot make calls. */
export function CallButton({ tone, title, phoneNumber, detail }: CallButtonProps): ReactNode {
  const { systemApps } = useServices();
  const colors = useColors();
  return (
    <Touchable
      aria-label={[`Call ${phoneNumber}`, title, detail].filter(Boolean).join(', ')}
      onPress={() => systemApps.openDialer(phoneNumber)}
      style={[styles.button, { backgroundColor: colors[`${tone}Surface`] }]}
    >
      <View style={styles.text}>
        <Text variant="label">{title}</Text>
        <Text variant="subtitle" color={tone} maxFontSizeMultiplier={1.25}>
          {phoneNumber}
        </Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
      </View>
      <View style={[styles.iconCircle, { backgroundColor: colors[tone] }]}>
        <Icon name="phone" color="onPrimary" size={26} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
  text: { flex: 1 },
  iconCircle: {
    width: size.button,
    height: size.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
