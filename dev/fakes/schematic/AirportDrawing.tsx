import { memo } from 'react';
import { Circle, G, Line, Path, Rect, Text } from 'react-native-svg';

import { fonts, useTheme } from '../../../src/theme';
import { TERMINAL_PLANS, type Box, type Point, type Stand, type TerminalPlan } from './airportPlan';

const CORNER_RADIUS = 16;
const PLAN_HALF_WIDTH = 440;
const CAR_PARK_XS = [-250, -120, 10, 140];
// An airliner with its nose at the origin, facing north.
const AIRCRAFT_PATH =
  'M0 0Q3 2 3 8V18L24 30V34L3 28V40L10 46V49L0 46L-10 49V46L-3 40V28L-24 34V30L-3 18V8Q-3 2 0 0Z';

function Label({ x, y, text, color }: Point & { text: string; color: string }) {
  return (
    <Text x={x} y={y} fill={color} fontFamily={fonts.monoSemibold} fontSize={9} textAnchor="middle">
      {text}
    </Text>
  );
}

/** Strokes every box before filling any, so that overlapping boxes read as one building. */
function Building({ boxes, fill }: { boxes: Box[]; fill: string }) {
  const { colors } = useTheme();
  return (
    <G>
      <G stroke={colors.outline} strokeOpacity={0.5} strokeWidth={2}>
        {boxes.map(box => (
          <Rect key={`${box.x} ${box.y}`} {...box} rx={CORNER_RADIUS} fill="none" />
        ))}
      </G>
      {boxes.map(box => (
        <Rect key={`${box.x} ${box.y}`} {...box} rx={CORNER_RADIUS} fill={fill} />
      ))}
    </G>
  );
}

function AircraftStand({ x, y, heading, gateLabel, isRegional }: Stand) {
  const { colors } = useTheme();
  return (
    <G transform={`translate(${x} ${y})`}>
      <G transform={`rotate(${heading}) scale(${isRegional ? 0.7 : 1})`}>
        <Line y1={10} y2={78} stroke={colors.warning} strokeOpacity={0.3} strokeDasharray="4 4" />
        <Path d={AIRCRAFT_PATH} transform="translate(0 14)" fill={colors.outline} opacity={0.55} />
      </G>
      <Circle r={8.5} fill={colors.textSecondary} />
      <Label x={0} y={3.2} text={gateLabel} color={colors.surface} />
    </G>
  );
}

function Forecourt({ roadY }: { roadY: number }) {
  const { colors } = useTheme();
  const road = { x1: -PLAN_HALF_WIDTH, x2: PLAN_HALF_WIDTH, y1: roadY, y2: roadY };
  return (
    <G>
      {CAR_PARK_XS.map(x => (
        <G key={x} transform={`translate(${x} ${roadY - 92})`}>
          <Rect width={112} height={70} rx={10} fill={colors.infoContainer} />
          <Path
            d="M12 18H100M12 52H100"
            stroke={colors.info}
            strokeOpacity={0.3}
            strokeWidth={14}
            strokeDasharray="1 7"
          />
          <Label x={56} y={38} text="PARKING" color={colors.info} />
        </G>
      ))}
      <Line {...road} stroke={colors.surface} strokeWidth={20} />
      <Line {...road} stroke={colors.outline} strokeOpacity={0.5} strokeDasharray="8 8" />
    </G>
  );
}

function Terminal({ origin, landside, airside, security, stands, labels, roadY }: TerminalPlan) {
  const { colors } = useTheme();
  return (
    <G transform={`translate(${origin.x} ${origin.y})`}>
      <Forecourt roadY={roadY} />
      <Path
        d="M-260 -20V330Q-260 400 -190 400H150Q220 400 220 330V-20"
        fill="none"
        stroke={colors.border}
        strokeWidth={26}
        strokeLinecap="round"
      />
      <Building boxes={landside} fill={colors.surface} />
      <Building boxes={airside} fill={colors.primaryContainer} />
      <Rect {...security} rx={security.height / 2} fill={colors.textSecondary} />
      <Label
        x={security.x + security.width / 2}
        y={security.y + security.height / 2 + 3.2}
        text="SECURITY"
        color={colors.surface}
      />
      {stands.map(stand => (
        <AircraftStand key={stand.gateLabel} {...stand} />
      ))}
      {labels.map(label => (
        <Label key={label.text} {...label} color={colors.textSecondary} />
      ))}
    </G>
  );
}

/** Both terminals, in the metres of `projectCoordinates`. */
export const AirportDrawing = memo(function AirportDrawing() {
  return TERMINAL_PLANS.map(plan => <Terminal key={plan.origin.x} {...plan} />);
});
