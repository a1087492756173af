import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { BackHandler, Keyboard } from 'react-native';

import { Input } from '../Input';
import { OptionSheet } from '../OptionSheet';
import { Sheet } from './Sheet';
import { SheetHost } from './SheetHost';

const HIDDEN = { includeHiddenElements: true };

function renderSheet(props) {
  const onClose = jest.fn();
  render(<Sheet isOpen title="Edit step" onClose={onClose} {...props} />, { wrapper: SheetHost });
  return onClose;
}

function spyOnBackButton() {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  return () => act(() => void addEventListener.mock.lastCall[1]());
}

afterEach(() => jest.restoreAllMocks());

it('renders nothing until it is open', () => {
  renderSheet({ isOpen: false });

  expect(screen.queryByRole('heading', HIDDEN)).toBeNull();
});

it('requests closing when the scrim is pressed', async () => {
  const onClose = renderSheet();

  await userEvent.press(screen.getByRole('button', { name: 'Dismiss' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('only dismisses an open keyboard when the scrim is pressed', async () => {
  const onClose = renderSheet();
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await userEvent.press(screen.getByRole('button', { name: 'Dismiss' }));

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  expect(onClose).not.toHaveBeenCalled();
});

it('requests closing on Android back', () => {
  const pressBackButton = spyOnBackButton();
  const onClose = renderSheet();

  pressBackButton();

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('ignores Android back while it is not dismissible', () => {
  const pressBackButton = spyOnBackButton();
  const onClose = renderSheet({ isDismissible: false });

  pressBackButton();

  expect(onClose).not.toHaveBeenCalled();
});

it('keeps its last content while closing', () => {
  const onClose = renderSheet();

  screen.rerender(<Sheet isOpen={false} title="" onClose={onClose} />);

  expect(screen.getByText('Edit step.', HIDDEN)).toBeOnTheScreen();
});

it('unmounts after closing', async () => {
  const onClose = renderSheet();

  screen.rerender(<Sheet isOpen={false} title="Edit step" onClose={onClose} />);

  await waitFor(() => expect(screen.queryByRole('heading', HIDDEN)).toBeNull());
});

it('reopens with new content while still closing', () => {
  const onClose = renderSheet();

  screen.rerender(<Sheet isOpen={false} title="Edit step" onClose={onClose} />);
  screen.rerender(<Sheet isOpen title="Add step" onClose={onClose} />);

  expect(screen.getAllByRole('heading', HIDDEN)).toEqual([screen.getByText('Add step.')]);
});

it('keeps the state of a second sheet when the first unmounts', async () => {
  const renderSheets = isFirstMounted => (
    <>
      {isFirstMounted && <Sheet isOpen title="First" onClose={jest.fn()} />}
      <Sheet isOpen title="Second" onClose={jest.fn()}>
        <Input variant="password" label="Password" />
      </Sheet>
    </>
  );
  render(renderSheets(true), { wrapper: SheetHost });
  await userEvent.press(screen.getByLabelText('Show password', HIDDEN));

  screen.rerender(renderSheets(false));

  expect(screen.getByRole('button', { name: 'Hide password' })).toBeVisible();
});

it('closes an option sheet before it reports the selection', async () => {
  const calls = [];
  render(
    <OptionSheet
      isOpen
      title="Terminal"
      options={[{ value: 'D', label: 'Domestic' }]}
      value="I"
      onClose={() => calls.push('close')}
      onSelect={value => calls.push(value)}
    />,
    { wrapper: SheetHost },
  );

  await userEvent.press(screen.getByRole('radio', { name: 'Domestic' }));

  expect(calls).toEqual(['close', 'D']);
});
