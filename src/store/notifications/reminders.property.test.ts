import fc from 'fast-check';

import { buildFlight } from '../../../test/builders/flight';
import { parseTime } from '../../../test/builders/journey';
import { startNotificationRuntime } from '../../../test/startNotificationRuntime';
import { editItinerary } from '../trips/tripsThunks';
import { reconcileNotifications } from './reconcileNotifications';

const { id: flightId } = buildFlight();
const addMinutes = (date, minutes) => new Date(date.getTime() + minutes * 60_000);

const operationArbitrary = fc.oneof(
  fc.record({ delayMinutes: fc.integer({ min: 0, max: 120 }) }),
  fc.record({ bufferMin: fc.integer({ min: 0, max: 60 }) }),
  fc.record({ elapsedMinutes: fc.integer({ min: 1, max: 40 }) }),
  fc.record({ remindersOn: fc.boolean() }),
  fc.record({ isCancelled: fc.boolean() }),
  fc.record({ permission: fc.constantFrom('granted', 'denied') }),
  fc.constant({ isRestart: true }),
);

async function applyOperation(app, operation, model) {
  const { delayMinutes, isCancelled, bufferMin, remindersOn, permission } = model;
  if ('delayMinutes' in operation || 'isCancelled' in operation) {
    await app.changeFlight({
      estimated: delayMinutes ? addMinutes(parseTime('14:00'), delayMinutes).toISOString() : null,
      status: isCancelled ? 'cancelled' : 'scheduled',
    });
  } else if ('bufferMin' in operation || 'remindersOn' in operation) {
    await app.dispatch(editItinerary(flightId, saved => ({ ...saved, bufferMin, remindersOn })));
  } else if ('elapsedMinutes' in operation) {
    app.setTime(addMinutes(app.services.clock.now(), operation.elapsedMinutes));
  } else if ('permission' in operation) {
    app.services.notifications.permissions.set({
      status: permission,
      canScheduleExactAlarms: true,
    });
    await app.dispatch(reconcileNotifications());
  } else {
    await app.restart();
  }
}

function calculateExpectedTimes(model, now) {
  if (!model.remindersOn || model.isCancelled || model.permission !== 'granted') return [];
  const leaveBy = addMinutes(parseTime('11:50'), model.delayMinutes - model.bufferMin);
  return [addMinutes(leaveBy, -15), leaveBy].filter(time => time > now);
}

it('holds exactly the expected future reminders after any sequence of operations', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(operationArbitrary, { minLength: 8, size: 'small' }), async steps => {
      const app = await startNotificationRuntime({ now: parseTime('10:30') });
      let model = {
        delayMinutes: 0,
        bufferMin: 15,
        remindersOn: true,
        isCancelled: false,
        permission: 'granted',
      };

      for (const operation of steps) {
        model = { ...model, ...operation };
        await applyOperation(app, operation, model);

        expect(app.getTriggerTimes()).toEqual(
          calculateExpectedTimes(model, app.services.clock.now()),
        );
      }
      app.getRuntime().stop();
    }),
    { seed: 1, numRuns: 60 },
  );
}, 120_000);
