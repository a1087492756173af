import { createValidationError } from '../../http/problem.js';
import { createForm, createRefusedForm, parseForm } from '../forms/form.js';
import { ALL_STAFF, type AdminRequest, type AdminRoute } from '../web/admin-route.js';
import { HOME_PATHS } from '../web/navigation.js';
import { createCurrentPasswordField, createNewPasswordField } from './staff-fields.js';
import { setPassword, verifyStaffCredentials } from './staff.service.js';

const passwordFields = {
  currentPassword: createCurrentPasswordField('Current password'),
  newPassword: createNewPasswordField('New password'),
};

async function changePassword({ context, staff, body, writeAuditEntry }: AdminRequest) {
  const { currentPassword, newPassword } = parseForm(passwordFields, body);
  if (!(await verifyStaffCredentials(context, { email: staff.email, password: currentPassword }))) {
    const message = 'That is not your current password.';
    throw createValidationError([{ field: 'currentPassword', message }]);
  }

  await context.database.transaction(async transaction => {
    await setPassword(transaction, staff.id, newPassword);
    await writeAuditEntry(transaction, {
      area: 'staff',
      action: 'Changed password',
      subject: staff.name,
      subjectPath: `/staff/${staff.id}`,
      details: [],
    });
  });
}

export const accountRoutes: AdminRoute[] = [
  {
    method: 'get',
    path: '/',
    roles: ALL_STAFF,
    handle: ({ staff }) => ({ redirectPath: HOME_PATHS[staff.role] }),
  },
  {
    method: 'get',
    path: '/account',
    roles: ALL_STAFF,
    handle: () => ({ view: 'account', data: { form: createForm(passwordFields) } }),
  },
  {
    method: 'post',
    path: '/account',
    roles: ALL_STAFF,
    async handle(request) {
      try {
        await changePassword(request);
        return { redirectPath: '/sign-in', notice: 'Password changed. Sign in with the new one.' };
      } catch (error) {
        const form = createRefusedForm(passwordFields, request.body, error);
        return { view: 'account', data: { form }, status: form.status };
      }
    },
  },
];
