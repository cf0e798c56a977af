import type { ReactNode } from 'react';
import Svg from 'react-native-svg';
import { palette } from './palette';
import { Sparkle } from './Sparkle';

export function CelebrationIllustration(): ReactNode {
  return (
    <Svg width={200} height={112} viewBox="0 0 200 112" aria-hidden>
      <Sparkle x={100} y={56} radius={52} color={palette.lightGreen} />
      <Sparkle x={30} y={30} radius={17} color={palette.yellow} />
      <Sparkle x={174} y={82} radius={14} color={palette.lightBlue} />
      <Sparkle x={164} y={14} radius={10} color={palette.white} />
      <Sparkle x={12} y={86} radius={8} color={palette.white} />
    </Svg>
  );
}
