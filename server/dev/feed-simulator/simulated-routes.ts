export type RouteKind = 'international' | 'trunk' | 'regional';

export interface SimulatedRoute {
  kind: RouteKind;
  airportIata: string;
  durationMinutes: number;
  airlineIata: string;
  /** Number of the first departure. Arrivals and later flights count up from it. */
  firstNumber: number;
  dailyReturnCount: number;
}

type RouteTuple = [
  airportIata: string,
  durationMinutes: number,
  airlineIata: string,
  firstNumber: number,
  dailyReturnCount: number,
];

export const AIRLINE_NAMES: Record<string, string> = {
  '3C': 'Air Chathams',
  AA: 'American Airlines',
  AC: 'Air Canada',
  CA: 'Air China',
  CI: 'China Airlines',
  CX: 'Cathay Pacific',
  CZ: 'China Southern Airlines',
  DL: 'Delta Air Lines',
  EK: 'Emirates',
  FJ: 'Fiji Airways',
  JQ: 'Jetstar',
  KE: 'Korean Air',
  LA: 'LATAM Airlines',
  MH: 'Malaysia Airlines',
  MU: 'China Eastern Airlines',
  NZ: 'Air New Zealand',
  QF: 'Qantas',
  SB: 'Aircalin',
  SQ: 'Singapore Airlines',
  TN: 'Air Tahiti Nui',
  UA: 'United Airlines',
};

const INTERNATIONAL_ROUTES: RouteTuple[] = [
  ['SYD', 220, 'NZ', 103, 4],
  ['SYD', 220, 'QF', 142, 4],
  ['SYD', 220, 'JQ', 102, 2],
  ['MEL', 245, 'NZ', 121, 4],
  ['MEL', 245, 'QF', 152, 4],
  ['MEL', 245, 'JQ', 112, 1],
  ['BNE', 225, 'NZ', 141, 3],
  ['BNE', 225, 'QF', 120, 3],
  ['BNE', 225, 'JQ', 146, 1],
  ['BNE', 225, 'CI', 54, 1],
  ['OOL', 220, 'NZ', 185, 2],
  ['OOL', 220, 'JQ', 130, 1],
  ['PER', 445, 'NZ', 175, 1],
  ['PER', 445, 'QF', 112, 1],
  ['ADL', 300, 'NZ', 191, 1],
  ['MCY', 235, 'NZ', 169, 1],
  ['CNS', 335, 'NZ', 163, 1],
  ['HBA', 235, 'NZ', 197, 1],
  ['NAN', 190, 'FJ', 410, 1],
  ['NAN', 190, 'NZ', 252, 2],
  ['RAR', 225, 'NZ', 240, 2],
  ['RAR', 225, 'JQ', 141, 1],
  ['APW', 230, 'NZ', 290, 2],
  ['TBU', 170, 'NZ', 270, 1],
  ['IUE', 205, 'NZ', 236, 1],
  ['PPT', 290, 'TN', 102, 1],
  ['NOU', 180, 'SB', 411, 1],
  ['SIN', 650, 'NZ', 282, 2],
  ['SIN', 650, 'SQ', 282, 2],
  ['HKG', 690, 'NZ', 81, 1],
  ['HKG', 690, 'CX', 198, 1],
  ['PVG', 740, 'NZ', 287, 1],
  ['PVG', 740, 'MU', 780, 1],
  ['CAN', 700, 'CZ', 306, 1],
  ['PEK', 805, 'CA', 784, 1],
  ['NRT', 660, 'NZ', 95, 1],
  ['ICN', 735, 'KE', 412, 1],
  ['TPE', 675, 'NZ', 77, 1],
  ['KUL', 690, 'MH', 132, 1],
  ['DPS', 550, 'NZ', 64, 1],
  ['DXB', 1030, 'EK', 449, 1],
  ['LAX', 725, 'DL', 64, 1],
  ['SFO', 730, 'NZ', 8, 1],
  ['SFO', 730, 'UA', 916, 1],
  ['JFK', 955, 'NZ', 2, 1],
  ['IAH', 815, 'NZ', 28, 1],
  ['DFW', 820, 'AA', 34, 1],
  ['HNL', 505, 'NZ', 10, 1],
  ['YVR', 780, 'NZ', 24, 1],
  ['YVR', 780, 'AC', 40, 1],
  ['SCL', 665, 'LA', 800, 1],
];

const TRUNK_ROUTES: RouteTuple[] = [
  ['WLG', 70, 'NZ', 417, 13],
  ['WLG', 70, 'JQ', 251, 4],
  ['CHC', 85, 'NZ', 519, 18],
  ['CHC', 85, 'JQ', 225, 6],
  ['ZQN', 115, 'NZ', 611, 8],
  ['ZQN', 115, 'JQ', 291, 3],
  ['DUD', 115, 'NZ', 671, 3],
  ['DUD', 115, 'JQ', 285, 1],
  ['IVC', 125, 'NZ', 697, 1],
];

const REGIONAL_ROUTES: RouteTuple[] = [
  ['NPE', 65, 'NZ', 5009, 9],
  ['NPL', 55, 'NZ', 5031, 7],
  ['NSN', 95, 'NZ', 5061, 10],
  ['PMR', 75, 'NZ', 5101, 8],
  ['TRG', 40, 'NZ', 5129, 7],
  ['TUO', 55, 'NZ', 8091, 2],
  ['ROT', 45, 'NZ', 8151, 3],
  ['GIS', 70, 'NZ', 8161, 6],
  ['BHE', 90, 'NZ', 8201, 5],
  ['WRE', 45, 'NZ', 8221, 4],
  ['KKE', 50, 'NZ', 8265, 4],
  ['WAG', 60, '3C', 701, 3],
  ['WHK', 45, '3C', 821, 2],
  ['CHT', 135, '3C', 517, 1],
];

function buildRoutes(kind: RouteKind, tuples: RouteTuple[]): SimulatedRoute[] {
  return tuples.map(
    ([airportIata, durationMinutes, airlineIata, firstNumber, dailyReturnCount]) => ({
      kind,
      airportIata,
      durationMinutes,
      airlineIata,
      firstNumber,
      dailyReturnCount,
    }),
  );
}

export const SIMULATED_ROUTES = [
  ...buildRoutes('international', INTERNATIONAL_ROUTES),
  ...buildRoutes('trunk', TRUNK_ROUTES),
  ...buildRoutes('regional', REGIONAL_ROUTES),
];
