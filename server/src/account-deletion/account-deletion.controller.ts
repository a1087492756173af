import { defineMemberRoute } from '../http/route.js';
import { accountDeletionPreviewSchema, accountDeletionSchema } from './account-deletion.dto.js';
import { deleteAccount, previewAccountDeletion } from './account-deletion.service.js';

export const accountDeletionRoutes = [
  defineMemberRoute({
    operationId: 'previewAccountDeletion',
    method: 'get',
    path: '/me/deletion-preview',
    summary: 'List what deleting the account would refund, keep and remove',
    tag: 'Profile',
    response: accountDeletionPreviewSchema,
    handle: ({ context, member }) => previewAccountDeletion(context, member.id),
  }),
  defineMemberRoute({
    operationId: 'deleteAccount',
    method: 'delete',
    path: '/me',
    summary: "Delete the account and refund the member's future bookings",
    tag: 'Profile',
    body: accountDeletionSchema,
    errors: { 403: 'The password is wrong.', 429: 'Too many password attempts.' },
    handle: ({ context, member, body }) => deleteAccount(context, member.id, body.password),
  }),
];
