import { useState } from 'react';

import type { User } from '../../../api/generated';
import { Button, CodeTicket, IconButton, Sheet } from '../../../components';
import { formatDateWithYear } from '../../../lib';
import { formatMemberNumber } from '../../../lib/formatMemberNumber';
import { useAppSelector } from '../../../store/hooks';
import { selectRewards } from '../../../store/rewards/rewardsSelectors';

export function MemberCardButton({ user }: { user: User }) {
  const tier = useAppSelector(selectRewards)?.tier ?? user.tier;
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);

  return (
    <>
      <IconButton icon="qrcode" label="Show member card" onPress={() => setIsOpen(true)} />
      <Sheet
        isOpen={isOpen}
        onClose={close}
        overline="works offline"
        title="Your member card"
        message="Show it when you pay, to earn points and claim offers.">
        <CodeTicket
          code={formatMemberNumber(user.memberNumber)}
          details={[
            { label: 'Name', value: user.name },
            { label: 'Tier', value: tier },
            { label: 'Member since', value: formatDateWithYear(user.createdAt) },
          ]}
        />
        <Button label="Done" onPress={close} />
      </Sheet>
    </>
  );
}
