import type { ProblemError } from '../../http/problem.js';

/** What staff read when a service refuses a form. `field` puts the message beside that input. */
export const FORM_REFUSALS: Record<string, { field?: string; message: string }> = {
  booking_not_active: { message: 'Only a confirmed booking can be refunded.' },
  code_already_redeemed: {
    message: 'This code was already redeemed, so it was not accepted this time.',
  },
  code_expired: { message: 'This code has expired, so it was not accepted.' },
  csrf_token_invalid: { message: 'This page was open for too long. Try again.' },
  insufficient_points: { field: 'points', message: 'That is more points than the member has.' },
  insufficient_tier_points: {
    field: 'points',
    message: 'That is more tier points than the member has.',
  },
  invalid_credentials: { message: 'That email and password do not match a staff account.' },
  last_operator: {
    message: 'This is the only operator. Make someone else an operator first.',
  },
  rate_limited: { message: 'Too many attempts. Wait 15 minutes, then try again.' },
  receipt_already_recorded: {
    field: 'receiptReference',
    message: 'This receipt has already earned points.',
  },
  receipt_reference_invalid: {
    field: 'receiptReference',
    message: 'Enter the letters and numbers on the receipt.',
  },
  version_conflict: { message: 'Someone else changed this while you had it open.' },
  wait_changed: {
    message: 'Someone has just published a different wait. Check it, then try again.',
  },
};

const ERROR_PAGES: Record<string, { icon: string; heading: string; message: string }> = {
  body_too_large: {
    icon: 'text-box-remove-outline',
    heading: 'That was too long to save',
    message: 'Go back, shorten the text and try again.',
  },
  csrf_token_invalid: {
    icon: 'timer-sand-complete',
    heading: 'That page had expired',
    message: 'Nothing was changed. Go back, reload the page and try again.',
  },
  database_unavailable: {
    icon: 'database-off-outline',
    heading: 'Godwit can’t reach its database',
    message: 'Wait a moment, then reload this page.',
  },
  https_required: {
    icon: 'lock-alert-outline',
    heading: 'The admin needs a secure connection',
    message:
      'Open this page with https://. If you already have, ask whoever runs the server to check its TRUST_PROXY setting.',
  },
  internal_error: {
    icon: 'alert-circle-outline',
    heading: 'Something went wrong',
    message: 'The fault has been logged. Go back and check whether your change was saved.',
  },
  not_found: {
    icon: 'map-marker-question-outline',
    heading: 'We couldn’t find that page',
    message: 'The link may be wrong, or what it pointed to no longer exists.',
  },
  role_forbidden: {
    icon: 'lock-outline',
    heading: 'This page is for operators',
    message: 'Your account can record purchases and redeem codes. Ask an operator for more.',
  },
};

const INVALID_REQUEST_PAGE = {
  icon: 'link-variant-off',
  heading: 'That link or form isn’t valid',
  message: 'Nothing was changed. Go back and try again.',
};

export function describeErrorPage({ code }: ProblemError) {
  return ERROR_PAGES[code] ?? INVALID_REQUEST_PAGE;
}
