import { render } from '@testing-library/react-native';
import DatePicker from 'react-native-date-picker';

import { showToast } from '../../components';
import { NativeDateTimePicker } from './NativeDateTimePicker';

jest.mock('react-native-date-picker', () => jest.fn(() => null));
jest.mock('../../components', () => ({ showToast: jest.fn() }));

function renderPicker(value) {
  const onConfirm = jest.fn();
  render(
    <NativeDateTimePicker
      isOpen
      title="Entry"
      value={new Date(value)}
      onConfirm={onConfirm}
      onCancel={jest.fn()}
    />,
  );
  return { onConfirm, libraryProps: DatePicker.mock.lastCall[0] };
}

it('shows the value in Auckland time', () => {
  const { libraryProps } = renderPicker('2027-01-12T11:45:00+13:00');

  expect(libraryProps).toMatchObject({
    date: new Date('2027-01-12T11:45:00Z'),
    timeZoneOffsetInMinutes: 0,
  });
});

it('applies the offset of the picked day across a daylight-saving change', () => {
  const { libraryProps, onConfirm } = renderPicker('2027-04-02T10:00:00+13:00');

  libraryProps.onConfirm(new Date('2027-04-05T10:00:00Z'));

  expect(onConfirm).toHaveBeenCalledWith(new Date('2027-04-05T10:00:00+12:00'));
});

it('resolves a repeated time to the earlier instant', () => {
  const { libraryProps, onConfirm } = renderPicker('2027-04-02T10:00:00+13:00');

  libraryProps.onConfirm(new Date('2027-04-04T02:30:00Z'));

  expect(onConfirm).toHaveBeenCalledWith(new Date('2027-04-04T02:30:00+13:00'));
});

it('rejects a skipped time with the reason', () => {
  const { libraryProps, onConfirm } = renderPicker('2027-09-25T10:00:00+12:00');

  libraryProps.onConfirm(new Date('2027-09-26T02:30:00Z'));

  expect(onConfirm).not.toHaveBeenCalled();
  expect(showToast.mock.lastCall[0].description).toContain('daylight saving');
});

it('does not mount the library’s picker while closed', () => {
  DatePicker.mockClear();

  render(<NativeDateTimePicker isOpen={false} title="Entry" value={new Date(0)} />);

  expect(DatePicker).not.toHaveBeenCalled();
});
