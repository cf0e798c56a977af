import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { palette } from './palette';
import { Sparkle } from './Sparkle';

/** A clean kitchen that fills its parent's width. */
export function RoomIllustration({ height }: { height: number }): ReactNode {
  return (
    <Svg width="100%" height={height} viewBox="0 10 350 195" preserveAspectRatio="xMidYMid slice" aria-hidden>
      <Rect width={350} height={220} fill={palette.paleBlue} />
      <Rect y={190} width={350} height={30} fill={palette.beige} />
      <Rect x={128} y={24} width={94} height={70} rx={8} fill={palette.white} />
      <Rect x={134} y={30} width={82} height={58} rx={4} fill={palette.lightBlue} />
      <Circle cx={196} cy={47} r={9} fill={palette.yellow} />
      <Rect x={20} y={24} width={88} height={56} rx={6} fill={palette.white} />
      <Rect x={268} y={44} width={64} height={150} rx={9} fill={palette.white} />
      <Rect x={20} y={134} width={236} height={60} fill={palette.navy} />
      <G fill="none" strokeLinecap="round">
        <Path d="M175 30v58" stroke={palette.white} strokeWidth={4} />
        <Path d="M64 25v54M57 62v10M71 62v10" stroke={palette.lightGray} strokeWidth={2} />
        <Path d="M269 98h62M278 74v14M278 108v22" stroke={palette.lightGray} strokeWidth={3} />
        <Path d="M98 134v59M177 134v59" stroke={palette.darkNavy} strokeWidth={2} />
        <Path d="M48 148h22M127 148h22M206 148h22" stroke={palette.yellow} strokeWidth={3} />
        <Path d="M176 126v-18a8 8 0 0 0-16 0" stroke={palette.gray} strokeWidth={4} />
      </G>
      <Rect x={16} y={126} width={244} height={9} rx={3} fill={palette.white} />
      <Path d="M40 108h22l-3 18H43z" fill={palette.coral} />
      <Path
        d="M51 108c-14-4-16-16-14-22 9 2 14 10 14 22 0-14 6-20 15-22 1 9-3 19-15 22"
        fill={palette.green}
      />
      <Sparkle x={112} y={106} radius={11} color={palette.white} />
      <Sparkle x={232} y={104} radius={13} color={palette.yellow} />
      <Sparkle x={246} y={84} radius={6} color={palette.white} />
    </Svg>
  );
}
