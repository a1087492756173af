import { fireEvent, render, screen } from '@testing-library/react-native';

import { GooglePinMap } from './GooglePinMap';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  PROVIDER_GOOGLE: 'google',
}));

const PINS = [
  {
    id: 'north',
    title: 'North',
    coordinates: { lat: -37.004, lng: 174.782 },
    color: 'red',
    icon: 'fish',
  },
  {
    id: 'south',
    title: 'South',
    coordinates: { lat: -37.006, lng: 174.786 },
    color: 'blue',
    icon: 'pill',
  },
];

it('frames every pin on a Google map', () => {
  render(<GooglePinMap pins={PINS} />);

  expect(screen.UNSAFE_getByType('MapView').props).toMatchObject({
    provider: 'google',
    initialRegion: {
      latitude: expect.closeTo(-37.005, 6),
      longitude: expect.closeTo(174.784, 6),
      latitudeDelta: expect.closeTo(0.0032, 6),
      longitudeDelta: expect.closeTo(0.0052, 6),
    },
  });
});

it('reports the id of a pressed pin', () => {
  const onPinPress = jest.fn();
  render(<GooglePinMap pins={PINS} onPinPress={onPinPress} />);

  fireEvent.press(screen.UNSAFE_getByProps({ identifier: 'south' }));

  expect(onPinPress).toHaveBeenCalledWith('south');
});
