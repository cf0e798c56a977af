import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactNode } from 'react';
import { useColors, type ColorName } from '@/theme/colors';
import { size as sizes } from '@/theme/layout';

export const iconFontAssets = MaterialCommunityIcons.font;

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative. The control around it carries the label. */
export function Icon({ name, color = 'text', size = sizes.icon }: IconProps): ReactNode {
  return <MaterialCommunityIcons name={name} size={size} color={useColors()[color]} aria-hidden />;
}
