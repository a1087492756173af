import {
  terminalStore,
  type TerminalRecord,
  type TerminalTimings,
} from '../../airport/airport-admin.service.js';
import { listTerminals } from '../../airport/airport.service.js';
import { createIntegerField } from '../forms/fields.js';
import type { Fields } from '../forms/form.js';
import { gateRangesField } from '../forms/gate-ranges-field.js';
import { OPERATORS, type AdminRoute } from '../web/admin-route.js';
import { createEditRoutes } from './record-editor.js';

function createMinutesField(label: string, hint?: string) {
  return createIntegerField({ label, hint, unit: 'min', min: 0, max: 240 });
}

const timingFields: Fields<TerminalTimings> = {
  checkInMinutesWithBag: createMinutesField('Check-in with a bag'),
  checkInMinutesWithoutBag: createMinutesField('Check-in without a bag'),
  bagDropCutoffMinutes: createMinutesField('Bag drop closes', 'Before the scheduled departure.'),
  bagDropCutoffMinutesToUsa: createMinutesField('Bag drop closes for the USA'),
  typicalScreeningMinutes: createMinutesField(
    'Typical screening wait',
    'For flights more than 6 hours away.',
  ),
  arrivalsHallMinutes: createMinutesField(
    'Landing to arrivals hall',
    'For people meeting a flight.',
  ),
  gateRanges: gateRangesField,
};

export const terminalRoutes: AdminRoute[] = [
  {
    method: 'get',
    path: '/terminals',
    roles: OPERATORS,
    async handle({ context }) {
      const terminals = await listTerminals(context.database);
      return { view: 'terminals', data: { terminals, fields: timingFields } };
    },
  },
  ...createEditRoutes<TerminalRecord, TerminalTimings>({
    path: '/terminals',
    title: 'Terminals',
    noun: 'terminal timings',
    auditArea: 'terminals',
    store: terminalStore,
    getName: terminal => `${terminal.name} terminal`,
    loadFields: () => timingFields,
    sections: [
      {
        title: 'Timings',
        description: 'Every leave-by time for this terminal is worked out from these.',
        fieldNames: [
          'checkInMinutesWithBag',
          'checkInMinutesWithoutBag',
          'bagDropCutoffMinutes',
          'bagDropCutoffMinutesToUsa',
          'typicalScreeningMinutes',
          'arrivalsHallMinutes',
        ],
      },
      {
        title: 'Gates',
        description: 'A flight with no gate yet uses the longest walk.',
        fieldNames: ['gateRanges'],
      },
    ],
  }),
];
