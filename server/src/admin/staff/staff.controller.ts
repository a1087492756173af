import { makeOptional } from '../forms/fields.js';
import { createCollectionRoutes } from '../records/record-collection.js';
import { formatRecentTime } from '../web/formats.js';
import { STAFF_ROLES } from '../web/labels.js';
import { createNewPasswordField, newStaffFields } from './staff-fields.js';
import { staffStore, type StaffAccount, type StaffValues } from './staff.service.js';

const existingStaffFields = {
  ...newStaffFields,
  password: makeOptional(
    createNewPasswordField('New password', 'Setting one signs them out on every device.'),
  ),
};

export const staffRoutes = createCollectionRoutes<StaffAccount, StaffValues>({
  path: '/staff',
  title: 'Staff',
  noun: 'staff account',
  icon: 'badge-account-outline',
  description: 'Who can sign in here',
  auditArea: 'staff',
  store: staffStore,
  getName: account => account.name,
  loadFields: (_context, account) => (account ? existingStaffFields : newStaffFields),
  initialValues: { role: 'retailer' },
  sections: [
    { title: 'Person', fieldNames: ['name', 'email'] },
    { title: 'Access', fieldNames: ['role', 'password'] },
  ],
  archiving: {
    verb: 'Deactivate',
    pastTense: 'Deactivated',
    consequence: 'They are signed out at once and cannot sign in. Their audit history stays.',
  },
  columnTitles: ['Role', 'Last signed in'],
  summarize: (accounts, { clock }) =>
    accounts.map(({ email, role, lastSignedInAt }) => ({
      icon: role === 'operator' ? 'shield-account-outline' : 'cash-register',
      subtitle: email,
      cells: [
        STAFF_ROLES[role],
        lastSignedInAt ? formatRecentTime(lastSignedInAt, clock.now()) : 'Not signed in yet',
      ],
      tag: { label: 'Active', tone: 'primary' },
    })),
});
