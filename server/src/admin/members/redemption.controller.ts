import { formatCents } from '../../lib/money.js';
import {
  findRewardCode,
  redeemRewardCode,
  type RewardCode,
} from '../../rewards/redemption.service.js';
import { getUserById } from '../../users/users.service.js';
import { createRefusedForm, type Form } from '../forms/form.js';
import {
  ALL_STAFF,
  type AdminRequest,
  type AdminResponse,
  type AdminRoute,
} from '../web/admin-route.js';
import { describeMemberSubject } from './member-subject.js';

function describeReward(rewardCode: RewardCode): string {
  return rewardCode.kind === 'voucher'
    ? `${formatCents(rewardCode.valueCents)} voucher`
    : rewardCode.title;
}

async function showCode(
  { context: { database, clock } }: AdminRequest,
  typedCode: string | undefined,
  form?: Form & { status: number },
): Promise<AdminResponse> {
  if (!typedCode) return { view: 'redeem', data: {} };
  const rewardCode = await findRewardCode(database, typedCode, clock.now());
  if (!rewardCode) return { view: 'redeem', data: { typedCode }, status: 404 };

  const member = await getUserById(database, rewardCode.userId);
  const data = { rewardCode, rewardName: describeReward(rewardCode), member, form };
  return { view: 'redeem', data, status: form?.status };
}

async function redeemCode(request: AdminRequest): Promise<AdminResponse> {
  const { context, body, writeAuditEntry } = request;
  const { code = '' } = body;
  try {
    const rewardName = await context.database.transaction(async transaction => {
      const rewardCode = await redeemRewardCode(transaction, code, context.clock.now());
      const value = describeReward(rewardCode);
      await writeAuditEntry(transaction, {
        ...describeMemberSubject(await getUserById(transaction, rewardCode.userId)),
        action: `Redeemed ${rewardCode.kind}`,
        details: [
          { label: 'Reward', value },
          { label: 'Code', value: rewardCode.code },
        ],
      });
      return value;
    });
    return { redirectPath: '/redeem', notice: `${rewardName} redeemed.` };
  } catch (error) {
    return showCode(request, code, createRefusedForm({}, body, error));
  }
}

export const redemptionRoutes: AdminRoute[] = [
  {
    method: 'get',
    path: '/redeem',
    roles: ALL_STAFF,
    handle: request => showCode(request, request.query.code),
  },
  { method: 'post', path: '/redeem', roles: ALL_STAFF, handle: redeemCode },
];
