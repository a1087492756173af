import type { UserRow } from '../../users/users.service.js';
import { formatMemberNumber } from '../web/formats.js';

/** Identifies a member in the audit log, by number only. */
export function describeMemberSubject({ memberNumber }: UserRow) {
  return {
    area: 'members' as const,
    subject: `Member ${formatMemberNumber(memberNumber)}`,
    subjectPath: `/members/${memberNumber}`,
  };
}
