import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Banner } from './Banner';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announce.mockClear());

it('announces an error to screen readers', () => {
  render(<Banner tone="error" message="That didn’t save." />);

  expect(announce.mock.calls).toEqual([['That didn’t save.']]);
});

it('does not announce a warning', () => {
  render(<Banner tone="warning" message="Last updated 09:12" />);

  expect(announce).not.toHaveBeenCalled();
});
