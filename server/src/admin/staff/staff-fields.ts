import { currentPasswordSchema, newPasswordSchema } from '../../auth/auth.dto.js';
import { emailSchema } from '../../users/users.dto.js';
import {
  createChoiceField,
  createInputField,
  createPasswordField,
  createTextField,
  toLabelledOptions,
} from '../forms/fields.js';
import { STAFF_ROLES } from '../web/labels.js';

export function createEmailField(autocomplete: 'username' | 'off') {
  const attributes = { type: 'email', autocomplete, autocapitalize: 'none' };
  return createInputField({ label: 'Email', attributes }, emailSchema);
}

export function createNewPasswordField(label: string, hint = 'At least 10 characters.') {
  return createPasswordField({ label, hint }, newPasswordSchema, 'new-password');
}

export function createCurrentPasswordField(label: string) {
  return createPasswordField({ label }, currentPasswordSchema, 'current-password');
}

export const newStaffFields = {
  name: createTextField({ label: 'Name', maxLength: 100 }),
  email: createEmailField('off'),
  role: createChoiceField(
    {
      label: 'Role',
      hint: 'An operator can do everything. A retailer can only record purchases and redeem codes.',
    },
    toLabelledOptions(STAFF_ROLES),
  ),
  password: createNewPasswordField(
    'Password',
    'At least 10 characters. They can change it after signing in.',
  ),
};
