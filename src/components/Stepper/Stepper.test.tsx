import { render, screen, userEvent } from '@testing-library/react-native';

import { Stepper } from './Stepper';

function renderStepper(value) {
  const onChange = jest.fn();
  render(<Stepper label="buffer" value={value} min={0} max={60} step={15} onChange={onChange} />);
  return onChange;
}

it('increases by one step', async () => {
  const onChange = renderStepper(15);

  await userEvent.press(screen.getByRole('button', { name: 'Increase buffer' }));

  expect(onChange).toHaveBeenCalledWith(30);
});

it('stops at min when less than a step remains', async () => {
  const onChange = renderStepper(10);

  await userEvent.press(screen.getByRole('button', { name: 'Decrease buffer' }));

  expect(onChange).toHaveBeenCalledWith(0);
});

it('disables the increase button at max', () => {
  renderStepper(60);

  expect(screen.getByRole('button', { name: 'Increase buffer' })).toBeDisabled();
});
