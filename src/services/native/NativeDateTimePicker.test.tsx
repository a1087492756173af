import { render } from '@testing-library/react-native';
import DatePicker from 'react-native-date-picker';

import { showToast } from '../../components';
import { NativeDateTimePicker } from './NativeDateTimePicker';

jest.mock('react-native-date-picker', () => jest.fn(() => null));
jest.mock('../../components', () => ({ showToast: jest.fn() }));

function renderPicker(value, minimum = value) {
  const onConfirm = jest.fn();
  const createPicker = minimumDate => (
    <NativeDateTimePicker
      isOpen
      title="Entry"
      value={new Date(value)}
      minimumDate={new Date(minimumDate)}
      onConfirm={onConfirm}
      onCancel={jest.fn()}
    />
  );
  const { rerender } = render(createPicker(minimum));
  return { onConfirm, setMinimum: minimumDate => rerender(createPicker(minimumDate)) };
}

function getLibraryProps() {
  return DatePicker.mock.lastCall[0];
}

it('passes the real minimum and Auckland’s offset, from which the library finds today', () => {
  renderPicker('2027-01-12T11:45:00+13:00');

  expect(getLibraryProps()).toMatchObject({
    minimumDate: new Date('2027-01-12T11:45:00+13:00'),
    timeZoneOffsetInMinutes: 780,
  });
});

it('shows the Auckland time of a value that is after a daylight-saving change', () => {
  renderPicker('2027-04-05T10:00:00+12:00', '2027-04-02T10:00:00+13:00');

  expect(getLibraryProps()).toMatchObject({
    date: new Date('2027-04-05T10:00:00+13:00'),
    timeZoneOffsetInMinutes: 780,
  });
});

it('applies the offset of the picked day across a daylight-saving change', () => {
  const { onConfirm } = renderPicker('2027-04-02T10:00:00+13:00');

  getLibraryProps().onConfirm(new Date('2027-04-05T10:00:00+13:00'));

  expect(onConfirm).toHaveBeenCalledWith(new Date('2027-04-05T10:00:00+12:00'));
});

it('keeps its offset when the minimum passes a daylight-saving change while it is open', () => {
  const { setMinimum } = renderPicker('2027-04-05T10:00:00+12:00', '2027-04-04T02:55:00+13:00');

  setMinimum('2027-04-04T02:00:00+12:00');

  expect(getLibraryProps().timeZoneOffsetInMinutes).toBe(780);
});

it('resolves a repeated time to the earlier instant', () => {
  const { onConfirm } = renderPicker('2027-04-02T10:00:00+13:00');

  getLibraryProps().onConfirm(new Date('2027-04-04T02:30:00+13:00'));

  expect(onConfirm).toHaveBeenCalledWith(new Date('2027-04-04T02:30:00+13:00'));
});

it('rejects a skipped time with the reason', () => {
  const { onConfirm } = renderPicker('2027-09-25T10:00:00+12:00');

  getLibraryProps().onConfirm(new Date('2027-09-26T02:30:00+12:00'));

  expect(onConfirm).not.toHaveBeenCalled();
  expect(showToast.mock.lastCall[0].description).toContain('daylight saving');
});

it('does not mount the library’s picker while closed', () => {
  DatePicker.mockClear();

  render(<NativeDateTimePicker isOpen={false} title="Entry" value={new Date(0)} />);

  expect(DatePicker).not.toHaveBeenCalled();
});
