import type { ComponentType } from 'react';
import { Circle, G, Line, Path, Rect } from 'react-native-svg';

import type { OutletCategory } from '../../../api/generated';
import type { OutletPalette } from '../../../theme/outletPalettes';

/** Every facade is drawn in this box, in points, and stands on its bottom edge. */
export const FACADE_WIDTH = 272;
export const FACADE_HEIGHT = 156;

interface FacadeProps {
  palette: OutletPalette;
}

export interface Facade {
  Drawing: ComponentType<FacadeProps>;
  /** Where the outlet's three icons stand: the centre of each one's base, and its size. */
  iconSlots: readonly { x: number; y: number; size: number }[];
}

function Wall({ palette }: FacadeProps) {
  return (
    <G>
      <Rect x={28} y={4} width={216} height={152} fill={palette.main} />
      <Rect x={22} y={0} width={228} height={36} rx={8} fill={palette.deep} />
    </G>
  );
}

function Planter({ palette, x }: FacadeProps & { x: number }) {
  return (
    <G transform={`translate(${x} 156)`}>
      <Path d="M0 -18C-10 -28 -9 -44 0 -56C9 -44 10 -28 0 -18Z" fill={palette.main} />
      <Path d="M0 -17C-9 -19 -13 -28 -12 -38C-4 -35 1 -27 0 -17Z" fill={palette.light} />
      <Path d="M0 -17C9 -19 13 -26 12 -35C4 -33 -1 -26 0 -17Z" fill={palette.light} />
      <Path d="M-10 -18H10L7 0H-7Z" fill={palette.deep} />
    </G>
  );
}

function Counter({ palette }: FacadeProps) {
  return (
    <G>
      <Wall palette={palette} />
      <Rect x={40} y={44} width={192} height={70} rx={6} fill={palette.tint} />
      {[62, 104, 168, 210].map(x => (
        <G key={x} transform={`translate(${x} 44)`}>
          <Line y2={9} stroke={palette.deep} strokeWidth={1.5} />
          <Circle cy={17} r={3.5} fill={palette.light} />
          <Path d="M-9 17A9 9 0 0 1 9 17Z" fill={palette.main} />
        </G>
      ))}
      <Rect x={24} y={110} width={224} height={8} rx={4} fill={palette.deep} />
      {[64, 112, 160, 208].map(x => (
        <G key={x} transform={`translate(${x} 128)`}>
          <Path d="M-7 5L-10 28M7 5L10 28M-8.5 18H8.5" stroke={palette.deep} strokeWidth={2.5} />
          <Rect x={-13} width={26} height={7} rx={3.5} fill={palette.light} />
        </G>
      ))}
      <Planter palette={palette} x={259} />
    </G>
  );
}

const AWNING_STRIPE_WIDTH = 24;

function Shop({ palette }: FacadeProps) {
  return (
    <G>
      <Wall palette={palette} />
      <Rect x={40} y={58} width={138} height={78} rx={5} fill={palette.tint} />
      <Rect x={36} y={132} width={146} height={7} rx={3.5} fill={palette.deep} />
      <Rect x={190} y={58} width={42} height={98} fill={palette.deep} />
      <Rect x={196} y={76} width={30} height={44} rx={4} fill={palette.light} />
      <Path d="M201 100L217 82M206 108L221 91" stroke={palette.tint} strokeWidth={2} />
      <Circle cx={198} cy={129} r={2.5} fill={palette.light} />
      {Array.from({ length: 10 }, (_, index) => (
        <Path
          key={index}
          d={`M${16 + index * AWNING_STRIPE_WIDTH} 36h24v19a12 11 0 0 1 -24 0Z`}
          fill={index % 2 === 0 ? palette.light : palette.main}
        />
      ))}
      <Planter palette={palette} x={13} />
    </G>
  );
}

function Arcade({ palette }: FacadeProps) {
  return (
    <G>
      <Wall palette={palette} />
      <Path d="M100 156V82a36 36 0 0 1 72 0V156Z" fill={palette.tint} />
      <Path d="M118 156V126h36V156Z" fill={palette.light} />
      <Rect x={112} y={122} width={48} height={6} rx={3} fill={palette.deep} />
      {[40, 182].map(x => (
        <G key={x} transform={`translate(${x} 0)`}>
          <Path d="M0 130V84a25 25 0 0 1 50 0V130Z" fill={palette.tint} />
          <Circle cx={25} cy={48} r={3} fill={palette.light} />
          <Rect x={-4} y={126} width={58} height={6} rx={3} fill={palette.deep} />
          <Path d="M4 140H46M4 147H46" stroke={palette.light} strokeWidth={1.5} opacity={0.6} />
        </G>
      ))}
      <Planter palette={palette} x={13} />
      <Planter palette={palette} x={259} />
    </G>
  );
}

const ARCADE: Facade = {
  Drawing: Arcade,
  iconSlots: [
    { x: 136, y: 124, size: 52 },
    { x: 65, y: 127, size: 34 },
    { x: 207, y: 127, size: 34 },
  ],
};

export const FACADES: Record<OutletCategory, Facade> = {
  food: {
    Drawing: Counter,
    iconSlots: [
      { x: 136, y: 112, size: 48 },
      { x: 80, y: 111, size: 32 },
      { x: 192, y: 111, size: 32 },
    ],
  },
  retail: {
    Drawing: Shop,
    iconSlots: [
      { x: 109, y: 133, size: 52 },
      { x: 62, y: 133, size: 32 },
      { x: 156, y: 133, size: 32 },
    ],
  },
  duty_free: ARCADE,
  tax_free: ARCADE,
};
