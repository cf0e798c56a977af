import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { palette } from './palette';
import { Sparkle } from './Sparkle';

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Rect width={64} height={64} rx={18} fill={palette.blue} />
      <Path
        d="M14 30 32 15l18 15v16a4 4 0 0 1-4 4H18a4 4 0 0 1-4-4z"
        fill={palette.white}
        stroke={palette.white}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      <Sparkle x={32} y={36} radius={11} color={palette.blue} />
      <Sparkle x={51} y={14} radius={6} color={palette.yellow} />
    </Svg>
  );
}
