// The label, keyboard and autofill hints of each account field. The server declares the rules.

export const NAME_FIELD = {
  label: 'Name',
  icon: 'account-outline',
  autoCapitalize: 'words',
  autoComplete: 'name',
  autoCorrect: false,
  rules: { required: 'Enter your name.' },
} as const;

export const EMAIL_FIELD = {
  label: 'Email',
  icon: 'email-outline',
  placeholder: 'name@example.com',
  inputMode: 'email',
  autoCapitalize: 'none',
  autoComplete: 'email',
  autoCorrect: false,
  // iOS offers to fill and save a password only beside a `username` field.
  textContentType: 'username',
  rules: { required: 'Enter your email address.' },
} as const;

export const CURRENT_PASSWORD_FIELD = {
  label: 'Password',
  icon: 'lock-outline',
  variant: 'password',
  autoComplete: 'current-password',
  rules: { required: 'Enter your password.' },
} as const;

export const NEW_PASSWORD_FIELD = {
  label: 'New password',
  icon: 'lock-outline',
  variant: 'password',
  hint: 'At least 10 characters. A few words work well.',
  autoComplete: 'new-password',
  rules: { required: 'Choose a password.' },
} as const;

/** Makes the return key move to the next field without closing the keyboard. */
export const NEXT_FIELD_KEY = { enterKeyHint: 'next', submitBehavior: 'submit' } as const;
