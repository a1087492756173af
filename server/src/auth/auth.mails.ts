import type { Mail } from '../mail/mail.service.js';
import type { EmailCodeRow } from './auth.table.js';

// Anyone can request these mails for any address, so they contain no text from the request.
const CODE_MAIL_TEXT = {
  sign_up: {
    subject: 'Your Godwit sign-up code',
    heading: 'Confirm your email',
    instruction: 'Enter this code in Godwit to finish creating your account.',
    footnote: 'If you didn’t sign up, ignore this email. No account has been created.',
  },
  password_reset: {
    subject: 'Your Godwit password reset code',
    heading: 'Reset your password',
    instruction: 'Enter this code in Godwit to choose a new password.',
    footnote: 'If you didn’t ask for this, ignore this email. Your password hasn’t changed.',
  },
};

export function buildCodeMail(
  { email, purpose }: EmailCodeRow,
  code: string,
  lifetimeMinutes: number,
): Mail {
  const { instruction, ...text } = CODE_MAIL_TEXT[purpose];
  const paragraph = `${instruction} It works once, for ${lifetimeMinutes} minutes.`;
  return { ...text, to: email, paragraphs: [paragraph], code };
}

export function buildExistingAccountMail(email: string): Mail {
  return {
    to: email,
    subject: 'You already have a Godwit account',
    heading: 'You’re already a member',
    paragraphs: [
      'Someone tried to create a Godwit account with this email address, but it already has one.',
      'If that was you, sign in with your existing password, or choose “Forgot password?” in the app.',
    ],
    footnote: 'If it wasn’t you, ignore this email. Your account hasn’t changed.',
  };
}

export function buildPasswordChangedMail(email: string): Mail {
  return {
    to: email,
    subject: 'Your Godwit password was changed',
    heading: 'Password changed',
    paragraphs: ['Your password was changed, and your other devices were signed out.'],
    footnote:
      'If this wasn’t you, choose “Forgot password?” in the app now to secure your account.',
  };
}
