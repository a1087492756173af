import { useAppDispatch, useAppSelector } from '../../../src/store/hooks';
import { selectCurrentUser } from '../../../src/store/session/sessionSelectors';
import type { Credentials, Tier } from '../../../src/api/generated';
import { useDevContext } from '../../devContext';
import { PanelButton, PanelRow, PanelSection, PanelText } from '../controls';

const TIERS: Tier[] = ['Base', 'Silver', 'Gold', 'Platinum'];

interface SeededAccounts {
  accounts: (Credentials & { tier: Tier })[];
}

export function AccountsSection() {
  const { devServer, thunks } = useDevContext();
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectCurrentUser);

  async function signInAsTier(tier: Tier) {
    const { data } = await devServer.get<SeededAccounts>('/dev/accounts');
    const account = data.accounts.find(candidate => candidate.tier === tier);
    if (!account) throw new Error(`No seeded account has tier ${tier}`);
    if (user) await dispatch(thunks.signOut());
    await dispatch(thunks.signIn({ email: account.email, password: account.password }));
  }

  return (
    <PanelSection title="Sign in as">
      <PanelRow>
        {TIERS.map(tier => (
          <PanelButton
            key={tier}
            label={tier}
            isSelected={user?.tier === tier}
            onPress={() => signInAsTier(tier)}
          />
        ))}
        <PanelButton
          label="Guest"
          isSelected={!user}
          onPress={() => user && dispatch(thunks.signOut())}
        />
      </PanelRow>
      <PanelText>{user ? user.email : 'Not signed in'}</PanelText>
    </PanelSection>
  );
}
