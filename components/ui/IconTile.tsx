import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors, type Tone } from '@/theme/colors';
import { radius, size as sizes } from '@/theme/layout';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'primary', size = sizes.touchTarget }: IconTileProps): ReactNode {
  const backgroundColor = useColors()[`${tone}Surface`];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} color={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radius.field, alignItems: 'center', justifyContent: 'center' },
});
