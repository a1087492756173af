import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { parseInput } from '../../http/parse-input.js';
import { createNotFoundError, createValidationError } from '../../http/problem.js';
import { formatCents } from '../../lib/money.js';
import { listOutlets } from '../../outlets/outlets.service.js';
import {
  adjustPoints,
  listPointsTransactions,
  recordPurchase,
} from '../../rewards/points.service.js';
import { listVouchers } from '../../rewards/vouchers.service.js';
import {
  findUserByEmail,
  findUserByMemberNumber,
  type UserRow,
} from '../../users/users.service.js';
import {
  createForm,
  createRefusedForm,
  describeChanges,
  parseForm,
  type Form,
} from '../forms/form.js';
import {
  ALL_STAFF,
  OPERATORS,
  type AdminRequest,
  type AdminResponse,
  type AdminRoute,
} from '../web/admin-route.js';
import { formatCount, formatSignedNumber } from '../web/formats.js';
import { describeMemberSubject } from './member-subject.js';
import { adjustmentFields, createPurchaseFields } from './member-forms.js';

const HISTORY_PAGE_SIZE = 10;

const historyQuerySchema = z.object({ cursor: z.coerce.number().int().positive().optional() });
const submissionSchema = z.object({ submissionId: z.uuid() });

async function lookUpMember({ context, staff, query }: AdminRequest): Promise<AdminResponse> {
  const { q: searchText } = query;
  if (!searchText) return { view: 'member-lookup', data: {} };

  const member =
    staff.role === 'operator' && searchText.includes('@')
      ? await findUserByEmail(context.database, searchText.toLowerCase())
      : await findUserByMemberNumber(context.database, searchText);
  if (!member) return { view: 'member-lookup', data: { searchText }, status: 404 };
  return { redirectPath: describeMemberSubject(member).subjectPath };
}

async function getMember({ context, params: { memberNumber = '' } }: AdminRequest) {
  const member = await findUserByMemberNumber(context.database, memberNumber);
  if (!member) throw createNotFoundError('Member', memberNumber);
  return member;
}

/** A retailer's page has none of this, and no contact details or balance. */
async function loadOperatorDetail({ context, query }: AdminRequest, member: UserRow) {
  const { cursor } = parseInput(historyQuerySchema, query, 'query');
  const paging = { cursor, limit: HISTORY_PAGE_SIZE };
  return {
    page: await listPointsTransactions(context.database, member.id, paging),
    vouchers: await listVouchers(context.database, member.id, context.clock.now()),
    adjustmentForm: createForm(adjustmentFields),
    submissionId: randomUUID(),
  };
}

async function showMember(
  request: AdminRequest,
  refused: { purchaseForm?: Form; adjustmentForm?: Form; status?: number } = {},
): Promise<AdminResponse> {
  const member = await getMember(request);
  const purchaseFields = createPurchaseFields(await listOutlets(request.context.database));
  const isOperator = request.staff.role === 'operator';
  const data = {
    member,
    purchaseForm: createForm(purchaseFields),
    ...(isOperator ? await loadOperatorDetail(request, member) : {}),
    ...refused,
  };
  return { view: isOperator ? 'member' : 'member-purchase', data, status: refused.status };
}

async function submitPurchase(request: AdminRequest): Promise<AdminResponse> {
  const { context, body, writeAuditEntry } = request;
  const member = await getMember(request);
  const subject = describeMemberSubject(member);
  const outlets = await listOutlets(context.database);
  const fields = createPurchaseFields(outlets);
  try {
    const values = parseForm(fields, body);
    const { amountCents, receiptReference, outletId } = values;
    const points = await context.database.transaction(async transaction => {
      const details = describeChanges(fields, {}, values);
      await writeAuditEntry(transaction, { ...subject, action: 'Recorded purchase', details });
      return recordPurchase(transaction, {
        userId: member.id,
        amountCents,
        receiptReference,
        description: outlets.find(({ id }) => id === outletId)?.name ?? 'Airport purchase',
        now: context.clock.now(),
      });
    });
    const notice = `${formatCents(amountCents)} earned ${formatCount(points, 'point')}.`;
    return { redirectPath: subject.subjectPath, notice };
  } catch (error) {
    const purchaseForm = createRefusedForm(fields, body, error);
    return showMember(request, { purchaseForm, status: purchaseForm.status });
  }
}

async function submitAdjustment(request: AdminRequest): Promise<AdminResponse> {
  const { context, body, writeAuditEntry } = request;
  const member = await getMember(request);
  const subject = describeMemberSubject(member);
  const { submissionId } = parseInput(submissionSchema, body, 'body');
  try {
    const values = parseForm(adjustmentFields, body);
    const { points, reason, changesTierPoints } = values;
    if (points === 0) {
      throw createValidationError([{ field: 'points', message: 'Enter a number other than 0.' }]);
    }

    const notice = await context.database.transaction(async transaction => {
      const account = await adjustPoints(transaction, {
        userId: member.id,
        delta: points,
        tierPointsDelta: changesTierPoints ? points : 0,
        description: reason,
        reference: `adjustment:${submissionId}`,
        now: context.clock.now(),
      });
      if (!account) return 'That form was already submitted, so nothing more was changed.';

      const details = describeChanges(adjustmentFields, {}, values);
      await writeAuditEntry(transaction, { ...subject, action: 'Adjusted points', details });
      return `Points adjusted by ${formatSignedNumber(points)}.`;
    });
    return { redirectPath: subject.subjectPath, notice };
  } catch (error) {
    const adjustmentForm = createRefusedForm(adjustmentFields, body, error);
    return showMember(request, { adjustmentForm, status: adjustmentForm.status });
  }
}

const MEMBER_PATH = '/members/:memberNumber';

export const memberRoutes: AdminRoute[] = [
  { method: 'get', path: '/members', roles: ALL_STAFF, handle: lookUpMember },
  { method: 'get', path: MEMBER_PATH, roles: ALL_STAFF, handle: showMember },
  { method: 'post', path: `${MEMBER_PATH}/purchases`, roles: ALL_STAFF, handle: submitPurchase },
  {
    method: 'post',
    path: `${MEMBER_PATH}/adjustments`,
    roles: OPERATORS,
    handle: submitAdjustment,
  },
];
