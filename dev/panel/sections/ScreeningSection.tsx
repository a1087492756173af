import { useDevContext } from '../../devContext';
import { PanelButton, PanelRow, PanelSection, PanelText } from '../controls';

const TERMINALS = [
  { code: 'I', name: 'International' },
  { code: 'D', name: 'Domestic' },
];
const WAIT_OPTIONS_MINUTES = [5, 20, 45];

export function ScreeningSection() {
  const { devServer } = useDevContext();

  return (
    <PanelSection title="Screening wait">
      {TERMINALS.map(({ code, name }) => (
        <PanelRow key={code}>
          {WAIT_OPTIONS_MINUTES.map(waitMin => (
            <PanelButton
              key={waitMin}
              label={`${waitMin} min`}
              onPress={() => devServer.put(`/dev/screening/${code}`, { waitMin })}
            />
          ))}
          <PanelText>{name}</PanelText>
        </PanelRow>
      ))}
    </PanelSection>
  );
}
