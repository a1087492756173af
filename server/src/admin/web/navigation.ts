import type { StaffRole } from '../staff/staff.service.js';

interface NavigationItem {
  label: string;
  icon: string;
  path: string;
  /** Also shown in the phone's tab bar. */
  isTab?: boolean;
}

const MEMBERS = { label: 'Members', icon: 'account-star-outline', path: '/members', isTab: true };
const REDEEM = { label: 'Redeem', icon: 'ticket-confirmation-outline', path: '/redeem' };

/** Decides only what is listed. Each route declares the roles that may use it. */
const NAVIGATION: Record<StaffRole, { title: string; items: NavigationItem[] }[]> = {
  operator: [
    {
      title: 'today',
      items: [
        { label: 'Overview', icon: 'view-dashboard-outline', path: '/overview', isTab: true },
        { label: 'Screening', icon: 'shield-check-outline', path: '/screening', isTab: true },
        { label: 'Bookings', icon: 'calendar-check-outline', path: '/bookings', isTab: true },
        { label: 'Valet and grooming', icon: 'car-key', path: '/valet' },
        MEMBERS,
        REDEEM,
      ],
    },
    {
      title: 'in the app',
      items: [
        { label: 'Outlets', icon: 'storefront-outline', path: '/outlets' },
        { label: 'Offers', icon: 'tag-outline', path: '/offers' },
        { label: 'Tier benefits', icon: 'star-four-points-outline', path: '/benefits' },
        { label: 'Parking products', icon: 'parking', path: '/parking-products' },
        { label: 'Grooming packages', icon: 'car-wash', path: '/grooming-packages' },
        { label: 'Terminals', icon: 'airplane', path: '/terminals' },
      ],
    },
    {
      title: 'team',
      items: [
        { label: 'Staff', icon: 'badge-account-outline', path: '/staff' },
        { label: 'Audit log', icon: 'history', path: '/audit' },
      ],
    },
  ],
  retailer: [{ title: 'at the till', items: [{ ...REDEEM, isTab: true }, MEMBERS] }],
};

export const HOME_PATHS: Record<StaffRole, string> = { operator: '/overview', retailer: '/redeem' };

export function buildNavigation(role: StaffRole, currentPath: string) {
  return NAVIGATION[role].map(({ title, items }) => ({
    title,
    items: items.map(item => ({ ...item, isCurrent: currentPath.startsWith(item.path) })),
  }));
}

/** Returns `currentUrl` on its first page, with `changes` applied. Null removes a parameter. */
export function buildUrl(currentUrl: string, changes: Record<string, string | null>): string {
  const [path, queryString] = currentUrl.split('?');
  const parameters = new URLSearchParams(queryString);
  for (const [name, value] of Object.entries({ cursor: null, ...changes })) {
    if (value === null) parameters.delete(name);
    else parameters.set(name, value);
  }
  return parameters.size > 0 ? `/admin${path}?${parameters}` : `/admin${path}`;
}
