import type { PaymentOutcome } from '../../../src/services';
import { useDevContext } from '../../devContext';
import { PanelButton, PanelRow, PanelSection, PanelText, useObservable } from '../controls';

const OUTCOME_LABELS: [PaymentOutcome, string][] = [
  ['captured', 'Captured'],
  ['declined', 'Declined'],
  ['timeout', 'Timeout'],
];

export function ParkingSection() {
  const { payments } = useDevContext();
  const nextOutcome = useObservable(payments.nextOutcome);
  const timedOutIntentId = useObservable(payments.timedOutIntentId);

  return (
    <PanelSection title="Payment">
      <PanelText>Outcome of the next payment</PanelText>
      <PanelRow>
        {OUTCOME_LABELS.map(([outcome, label]) => (
          <PanelButton
            key={outcome}
            label={label}
            isSelected={outcome === nextOutcome}
            onPress={() => payments.nextOutcome.set(outcome)}
          />
        ))}
      </PanelRow>
      {timedOutIntentId !== null && (
        <>
          <PanelText>The bank has not answered the last payment.</PanelText>
          <PanelRow>
            <PanelButton label="Capture it" onPress={() => payments.resolveTimeout('captured')} />
            <PanelButton label="Decline it" onPress={() => payments.resolveTimeout('declined')} />
          </PanelRow>
        </>
      )}
    </PanelSection>
  );
}
