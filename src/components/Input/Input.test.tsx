import { render, screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { Button } from '../Button';
import { FormInput } from './FormInput';
import { Input } from './Input';

function NameForm({ onSubmit }) {
  const { control, handleSubmit } = useForm({ defaultValues: { name: '' } });
  return (
    <>
      <FormInput control={control} name="name" label="Name" rules={{ required: 'Enter a name.' }} />
      <Button label="Save" onPress={handleSubmit(values => onSubmit(values))} />
    </>
  );
}

it('masks a password', () => {
  render(<Input variant="password" label="Password" />);

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
});

it('reveals a password on request', async () => {
  render(<Input variant="password" label="Password" />);

  await userEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

it('replaces the hint with the error', () => {
  render(<Input label="Plate" hint="Up to 7 characters" error="Enter your plate." />);

  expect(screen.getByRole('alert', { name: 'Enter your plate.' })).toBeVisible();
  expect(screen.queryByText('Up to 7 characters')).toBeNull();
});

it('submits typed text through its form', async () => {
  const onSubmit = jest.fn();
  render(<NameForm onSubmit={onSubmit} />);

  await userEvent.type(screen.getByLabelText('Name'), 'Sam');
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onSubmit).toHaveBeenCalledWith({ name: 'Sam' });
});

it('shows the message of a failed form rule', async () => {
  render(<NameForm onSubmit={jest.fn()} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('alert', { name: 'Enter a name.' })).toBeVisible();
});
