import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

interface SparkleProps {
  x: number;
  y: number;
  radius: number;
  color: string;
}

/** The four-pointed star of the logo, for use inside an `Svg`. */
export function Sparkle({ x, y, radius, color }: SparkleProps): ReactNode {
  const inset = radius * 0.16;
  const path = [
    `M${x} ${y - radius}`,
    `Q${x + inset} ${y - inset} ${x + radius} ${y}`,
    `Q${x + inset} ${y + inset} ${x} ${y + radius}`,
    `Q${x - inset} ${y + inset} ${x - radius} ${y}`,
    `Q${x - inset} ${y - inset} ${x} ${y - radius}Z`,
  ];
  return <Path d={path.join('')} fill={color} />;
}
