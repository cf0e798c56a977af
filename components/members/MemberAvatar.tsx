import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { createStylesHook } from '@/theme/createStylesHook';
import { radius } from '@/theme/layout';

export function MemberAvatar({ name }: { name: string }): ReactNode {
  // Destructuring reads a whole code point, which keeps an emoji intact.
  const [initial = ''] = name;
  return (
    <View style={useStyles().avatar}>
      <Text variant="badge" color="accent" maxFontSizeMultiplier={1.3}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  avatar: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accentSurface,
  },
}));
