import { Banner, Button, type ButtonProps } from '../../components';

interface FormFooterProps extends Pick<ButtonProps, 'label' | 'variant'> {
  form: { submit: () => void; isSubmitting: boolean; errorMessage?: string };
}

/** Shows a failure above the submit button, where the keyboard cannot cover it. */
export function FormFooter({ form, ...buttonProps }: FormFooterProps) {
  return (
    <>
      {form.errorMessage ? <Banner tone="error" message={form.errorMessage} /> : null}
      <Button isLoading={form.isSubmitting} onPress={form.submit} {...buttonProps} />
    </>
  );
}
