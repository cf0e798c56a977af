import type { ReactNode } from 'react';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { useColors } from '@/theme/colors';
import { palette } from './palette';
import { Sparkle } from './Sparkle';

const artworkByName = {
  checklist: (
    <>
      <Rect x={62} y={26} width={76} height={104} rx={12} fill={palette.blue} />
      <Rect x={69} y={35} width={62} height={88} rx={7} fill={palette.white} />
      <Rect x={85} y={20} width={30} height={18} rx={6} fill={palette.yellow} />
      <Path d="m77 59 4 4 7-8M77 81l4 4 7-8" stroke={palette.green} strokeWidth={4} />
      <Circle cx={82} cy={103} r={5} stroke={palette.lightGray} strokeWidth={3} />
      <Path d="M98 59h23M98 81h17M98 103h21" stroke={palette.lightGray} strokeWidth={5} />
    </>
  ),
  calendar: (
    <>
      <Rect x={52} y={34} width={96} height={90} rx={12} fill={palette.white} />
      <Path d="M52 60V46a12 12 0 0 1 12-12h72a12 12 0 0 1 12 12v14z" fill={palette.blue} />
      <Path d="M76 27v15M124 27v15" stroke={palette.yellow} strokeWidth={7} />
      <Path d="M70 79h6M97 79h6M124 79h6M70 103h6M124 103h6" stroke={palette.lightGray} strokeWidth={9} />
      <Circle cx={100} cy={103} r={12} fill={palette.lightGreen} />
      <Path d="m95 103 4 4 7-8" stroke={palette.darkNavy} strokeWidth={3} />
    </>
  ),
  camera: (
    <>
      <Path d="M78 50l7-14h30l7 14z" fill={palette.blue} stroke={palette.blue} strokeWidth={6} />
      <Rect x={48} y={46} width={104} height={72} rx={14} fill={palette.blue} />
      <Circle cx={100} cy={82} r={26} fill={palette.white} />
      <Circle cx={100} cy={82} r={19} fill={palette.navy} />
      <Sparkle x={100} y={82} radius={11} color={palette.lightBlue} />
      <Circle cx={137} cy={61} r={5} fill={palette.yellow} />
    </>
  ),
  flask: (
    <>
      <Path d="M87 30h26v34l26 46a12 12 0 0 1-10 18H71a12 12 0 0 1-10-18l26-46z" fill={palette.white} />
      <Path d="M81 88h38l14 25a6 6 0 0 1-5 9H72a6 6 0 0 1-5-9z" fill={palette.lightGreen} />
      <Rect x={81} y={22} width={38} height={12} rx={6} fill={palette.blue} />
      <Circle cx={91} cy={107} r={5} fill={palette.white} />
      <Circle cx={110} cy={100} r={3} fill={palette.white} />
      <Circle cx={103} cy={74} r={4} fill={palette.lightBlue} />
      <Circle cx={97} cy={56} r={3} fill={palette.lightBlue} />
    </>
  ),
  bottle: (
    <>
      <Path
        d="M92 54h20c0 14 16 20 16 36v28a12 12 0 0 1-12 12H86a12 12 0 0 1-12-12V92c0-16 18-22 18-38z"
        fill={palette.blue}
      />
      <Path d="M76 24h36a14 14 0 0 1 14 14v4H76z" fill={palette.white} />
      <Path d="M88 44q-2 9-9 13" stroke={palette.coral} strokeWidth={5} />
      <Rect x={68} y={27} width={9} height={12} rx={3} fill={palette.coral} />
      <Rect x={91} y={42} width={22} height={13} rx={2} fill={palette.yellow} />
      <Rect x={83} y={88} width={36} height={30} rx={6} fill={palette.white} />
      <Path d="M91 98h20M91 108h13" stroke={palette.lightGray} strokeWidth={4} />
    </>
  ),
  spill: (
    <>
      <Ellipse cx={112} cy={123} rx={44} ry={8} fill={palette.lightBlue} />
      <Path d="M68 60a30 32 0 0 1 60 0" stroke={palette.gray} strokeWidth={4} />
      <Path d="M64 62h68l-8 54a8 8 0 0 1-8 7H80a8 8 0 0 1-8-7z" fill={palette.coral} />
      <Circle cx={86} cy={55} r={10} fill={palette.white} />
      <Circle cx={104} cy={52} r={13} fill={palette.white} />
      <Rect x={59} y={57} width={78} height={11} rx={5} fill={palette.orange} />
      <Path d="M143 84q9 13 0 17-9-4 0-17" fill={palette.blue} />
    </>
  ),
};

export type SpotIllustrationName = keyof typeof artworkByName;

interface SpotIllustrationProps {
  name: SpotIllustrationName;
  height?: number;
}

export function SpotIllustration({ name, height = 150 }: SpotIllustrationProps): ReactNode {
  return (
    <Svg width={(height * 4) / 3} height={height} viewBox="0 0 200 150" aria-hidden>
      <Circle cx={100} cy={75} r={72} fill={useColors().primarySurface} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {artworkByName[name]}
      </G>
      <Sparkle x={166} y={30} radius={13} color={palette.yellow} />
      <Sparkle x={30} y={108} radius={9} color={palette.lightBlue} />
    </Svg>
  );
}
