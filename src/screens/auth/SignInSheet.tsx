import { Button, Sheet } from '../../components';
import type { SignInReason } from '../../hooks/useRequireMember';
import { MemberBenefitList } from './MemberBenefitList';

const SHEET_TEXT = {
  parking: {
    title: 'Sign in to book',
    message: 'Your booking and receipt stay in your account. We’ll keep what you’ve entered.',
  },
  offers: {
    title: 'Sign in for offers',
    message: 'Members get offers from the airport’s shops and eateries.',
  },
  alerts: {
    title: 'Sign in for email alerts',
    message: 'We’ll email you when a flight you follow is cancelled, delayed or changes gate.',
  },
  revoked: {
    title: 'You’ve been signed out',
    message:
      'Your session ended, so reminders on this phone have stopped. Sign in to get your trips and bookings back.',
  },
};

interface SignInSheetProps {
  /** Null closes the sheet. */
  reason: SignInReason | 'revoked' | null;
  onContinue: (screen: 'SignIn' | 'SignUp') => void;
  onClose: () => void;
}

export function SignInSheet({ reason, onContinue, onClose }: SignInSheetProps) {
  const isInvitation = reason !== 'revoked';
  return (
    <Sheet
      isOpen={reason !== null}
      onClose={onClose}
      overline={isInvitation ? 'free to join' : undefined}
      {...(reason ? SHEET_TEXT[reason] : { title: '' })}>
      {isInvitation && <MemberBenefitList />}
      <Button label="Sign in" onPress={() => onContinue('SignIn')} />
      {isInvitation ? (
        <Button variant="secondary" label="Create account" onPress={() => onContinue('SignUp')} />
      ) : (
        <Button variant="secondary" label="Not now" onPress={onClose} />
      )}
    </Sheet>
  );
}
