import { defineMemberRoute } from '../http/route.js';
import { profileUpdateSchema, userSchema } from './users.dto.js';
import { getUserById, toUser, updateProfile } from './users.service.js';

export const userRoutes = [
  defineMemberRoute({
    operationId: 'getProfile',
    method: 'get',
    path: '/me',
    summary: "Get the member's profile",
    tag: 'Profile',
    response: userSchema,
    handle: async ({ context, member }) => toUser(await getUserById(context.database, member.id)),
  }),
  defineMemberRoute({
    operationId: 'updateProfile',
    method: 'patch',
    path: '/me',
    summary: 'Change contact details, saved plates or notification settings',
    tag: 'Profile',
    body: profileUpdateSchema,
    response: userSchema,
    handle: async ({ context, member, body }) =>
      toUser(await updateProfile(context.database, member.id, body)),
  }),
];
