/** Formats "40217783" as "4021 7783". */
export function formatMemberNumber(memberNumber: string): string {
  return `${memberNumber.slice(0, 4)} ${memberNumber.slice(4)}`;
}
