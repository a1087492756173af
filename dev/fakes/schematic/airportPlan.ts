import type { Coordinates } from '../../../src/services';

/** Metres east and south of the international terminal's position. */
export interface Point {
  x: number;
  y: number;
}

export interface Box extends Point {
  width: number;
  height: number;
}

export interface Stand extends Point {
  gateLabel: string;
  /** Degrees clockwise from north that the parked aircraft faces. */
  heading: number;
  isRegional?: boolean;
}

export interface TerminalPlan {
  origin: Point;
  landside: Box[];
  airside: Box[];
  security: Box;
  /** Each stand is at the point where it meets the building. */
  stands: Stand[];
  labels: (Point & { text: string })[];
  roadY: number;
}

const ORIGIN: Coordinates = { lat: -37.0048, lng: 174.7828 };
const METRES_PER_DEGREE_LATITUDE = 111_000;
const METRES_PER_DEGREE_LONGITUDE = 88_800;

export function projectCoordinates({ lat, lng }: Coordinates): Point {
  return {
    x: (lng - ORIGIN.lng) * METRES_PER_DEGREE_LONGITUDE,
    y: (ORIGIN.lat - lat) * METRES_PER_DEGREE_LATITUDE,
  };
}

/** Invented floor plans. Every position in a plan is relative to its `origin`. */
export const TERMINAL_PLANS: TerminalPlan[] = [
  {
    origin: projectCoordinates(ORIGIN),
    landside: [{ x: -112, y: -146, width: 224, height: 112 }],
    airside: [
      { x: -112, y: -30, width: 224, height: 96 },
      { x: 8, y: 40, width: 94, height: 258 },
      { x: -204, y: 14, width: 120, height: 52 },
    ],
    security: { x: -36, y: -40, width: 72, height: 16 },
    stands: [
      { gateLabel: '4', x: 8, y: 112, heading: 90 },
      { gateLabel: '8', x: 8, y: 182, heading: 90 },
      { gateLabel: '13', x: 8, y: 252, heading: 90 },
      { gateLabel: '6', x: 102, y: 112, heading: 270 },
      { gateLabel: '10', x: 102, y: 182, heading: 270 },
      { gateLabel: '12', x: 102, y: 252, heading: 270 },
      { gateLabel: '14', x: 55, y: 298, heading: 0 },
      { gateLabel: '16', x: -108, y: 66, heading: 0 },
      { gateLabel: '17', x: -174, y: 66, heading: 0 },
      { gateLabel: '15', x: -160, y: 14, heading: 180 },
    ],
    labels: [
      { text: 'ARRIVALS', x: -62, y: -129 },
      { text: 'CHECK-IN', x: 62, y: -129 },
    ],
    roadY: -166,
  },
  {
    origin: projectCoordinates({ lat: -37.0064, lng: 174.7926 }),
    landside: [
      { x: -118, y: -110, width: 240, height: 110 },
      { x: 26, y: -30, width: 96, height: 192 },
    ],
    airside: [{ x: -118, y: 4, width: 102, height: 216 }],
    security: { x: -103, y: -6, width: 72, height: 16 },
    stands: [
      { gateLabel: '20', x: -118, y: 44, heading: 90 },
      { gateLabel: '24', x: -118, y: 114, heading: 90 },
      { gateLabel: '30', x: -118, y: 184, heading: 90 },
      { gateLabel: '33', x: -60, y: 220, heading: 0 },
      { gateLabel: '34', x: 122, y: 34, heading: 270, isRegional: true },
      { gateLabel: '40', x: 122, y: 84, heading: 270, isRegional: true },
      { gateLabel: '45', x: 122, y: 134, heading: 270, isRegional: true },
      { gateLabel: '50', x: 74, y: 162, heading: 0, isRegional: true },
    ],
    labels: [
      { text: 'BAGGAGE', x: -70, y: -92 },
      { text: 'CHECK-IN', x: 50, y: -92 },
      { text: 'REGIONAL', x: 74, y: 8 },
    ],
    roadY: -130,
  },
];
