import { terminalCodeSchema, type TerminalCode } from '../../airport/airport.dto.js';
import { parseInput } from '../../http/parse-input.js';
import { createValidationError, ProblemError } from '../../http/problem.js';
import {
  listScreeningStatuses,
  lockScreeningStatus,
  requiresConfirmation,
} from '../../screening/screening-admin.service.js';
import { publishScreeningTime } from '../../screening/screening.service.js';
import { createIntegerField } from '../forms/fields.js';
import { createRefusedForm, type Form, type FormValues } from '../forms/form.js';
import {
  OPERATORS,
  type AdminRequest,
  type AdminResponse,
  type AdminRoute,
} from '../web/admin-route.js';

const PRESET_WAIT_MINUTES = [2, 5, 10, 15, 20, 25, 30, 40, 50, 60];

const fields = {
  typedWaitMin: createIntegerField({ label: 'Or type a wait', unit: 'min', min: 0, max: 240 }),
};

async function showScreening(
  { context }: AdminRequest,
  refused?: { terminalCode: TerminalCode; form: Form & { status: number } },
): Promise<AdminResponse> {
  const statuses = await listScreeningStatuses(context.database, context.clock.now());
  const blankForm: Form = { fields, values: {}, errors: [] };
  const cards = statuses.map(status => ({
    ...status,
    form: refused?.terminalCode === status.terminal.code ? refused.form : blankForm,
  }));
  const data = { cards, presetWaitMinutes: PRESET_WAIT_MINUTES };
  return { view: 'screening', data, status: refused?.form.status };
}

/** A typed wait takes precedence over a preset. */
function readWaitMinutes(body: FormValues): number {
  const typedWaitMin = body.typedWaitMin?.trim() || body.waitMin;
  if (typedWaitMin) return fields.typedWaitMin.parse({ typedWaitMin }, 'typedWaitMin');
  throw createValidationError([{ field: 'typedWaitMin', message: 'Choose a wait, or type one.' }]);
}

/**
 * `body.shownWaitMin` is sent when the operator vouches for a wait relative to the one on their
 * screen: to say that it still holds, or to confirm a large change.
 */
function publishWait(
  { context, body, writeAuditEntry }: AdminRequest,
  terminalCode: TerminalCode,
): Promise<AdminResponse> {
  const waitMin = readWaitMinutes(body);
  const now = context.clock.now();

  return context.database.transaction(async transaction => {
    const current = await lockScreeningStatus(transaction, terminalCode, now);
    const { shownWaitMin } = body;
    if (shownWaitMin !== undefined && shownWaitMin !== String(current.waitMin)) {
      const detail = `shownWaitMin (${shownWaitMin}) is not the current wait (${current.waitMin})`;
      throw new ProblemError(409, 'wait_changed', detail);
    }
    if (shownWaitMin === undefined && requiresConfirmation(current, waitMin)) {
      return { view: 'screening-confirmation', data: { current, waitMin } };
    }

    await publishScreeningTime(transaction, { terminal: terminalCode, waitMin, updatedAt: now });
    const isUnchanged = current.updatedAt !== null && waitMin === current.waitMin;
    const previousValue = isUnchanged ? undefined : `${current.waitMin} min`;
    await writeAuditEntry(transaction, {
      area: 'screening',
      action: isUnchanged ? 'Confirmed screening wait' : 'Published screening wait',
      subject: current.terminal.name,
      subjectPath: '/screening',
      details: [{ label: 'Wait', previousValue, value: `${waitMin} min` }],
    });
    const notice = `${current.terminal.name} is ${isUnchanged ? 'still' : 'now'} ${waitMin} min.`;
    return { redirectPath: '/screening', notice };
  });
}

export const screeningRoutes: AdminRoute[] = [
  { method: 'get', path: '/screening', roles: OPERATORS, handle: showScreening },
  {
    method: 'post',
    path: '/screening',
    roles: OPERATORS,
    async handle(request) {
      const terminalCode = parseInput(terminalCodeSchema, request.body.terminal, 'terminal');
      try {
        return await publishWait(request, terminalCode);
      } catch (error) {
        const form = createRefusedForm(fields, { typedWaitMin: request.body.typedWaitMin }, error);
        return showScreening(request, { terminalCode, form });
      }
    },
  },
];
