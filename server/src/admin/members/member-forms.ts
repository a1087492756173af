import type { Outlet } from '../../outlets/outlets.dto.js';
import {
  createCheckboxField,
  createIntegerField,
  createMoneyField,
  createTextField,
} from '../forms/fields.js';
import { createOutletField } from '../forms/outlet-field.js';

const MAX_PURCHASE_CENTS = 2_000_000;
const MAX_ADJUSTMENT_POINTS = 100_000;

export function createPurchaseFields(outlets: Outlet[]) {
  return {
    amountCents: createMoneyField({ label: 'Amount paid', min: 100, max: MAX_PURCHASE_CENTS }),
    receiptReference: createTextField({
      label: 'Receipt reference',
      maxLength: 40,
      isHalfWidth: true,
      attributes: { autocapitalize: 'characters' },
    }),
    outletId: createOutletField(outlets, 'Shown in the member’s points history.'),
  };
}

export const adjustmentFields = {
  points: createIntegerField({
    label: 'Points',
    hint: 'Use a minus sign to take points away.',
    min: -MAX_ADJUSTMENT_POINTS,
    max: MAX_ADJUSTMENT_POINTS,
  }),
  reason: createTextField({
    label: 'Reason',
    hint: 'The member sees this.',
    maxLength: 80,
    isHalfWidth: true,
  }),
  changesTierPoints: createCheckboxField({
    label: 'Change tier points too',
    hint: 'This can move the member to another tier.',
  }),
};
