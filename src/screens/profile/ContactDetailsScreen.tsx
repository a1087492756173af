import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useUpdateProfileMutation, type User } from '../../api/generated';
import { FormInput, ListCard, ListRow, Screen, ScreenHeader, showToast } from '../../components';
import { NAME_FIELD, NEXT_FIELD_KEY } from '../auth/fieldProps';
import { FormFooter } from '../auth/FormFooter';
import { useServerForm } from '../auth/useServerForm';
import { DiscardChangesSheet } from './DiscardChangesSheet';
import { useMemberOrLeave } from './useMemberOrLeave';

export function ContactDetailsScreen() {
  const user = useMemberOrLeave();
  return user && <ContactDetailsForm user={user} />;
}

function ContactDetailsForm({ user }: { user: User }) {
  const navigation = useNavigation();
  const [updateProfile, { isSuccess }] = useUpdateProfileMutation();
  const form = useServerForm<{ name: string; phone: string }>(
    { name: user.name, phone: user.phone ?? '' },
    async profileUpdate => {
      await updateProfile({ profileUpdate }).unwrap();
      showToast({ tone: 'success', message: 'Contact details saved' });
    },
  );

  // Leaves after the render that disables the unsaved-changes guard.
  useEffect(() => {
    if (isSuccess) navigation.goBack();
  }, [isSuccess, navigation]);

  return (
    <Screen
      header={<ScreenHeader title="Contact details" onBack={() => navigation.goBack()} />}
      footer={<FormFooter label="Save" form={form} />}>
      <FormInput
        control={form.control}
        name="name"
        {...NAME_FIELD}
        {...NEXT_FIELD_KEY}
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <FormInput
        control={form.control}
        name="phone"
        label="Phone (optional)"
        icon="phone-outline"
        hint="Add the country code for an overseas number."
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={form.submit}
      />
      <ListCard>
        <ListRow
          icon="email-check-outline"
          title={user.email}
          subtitle="Your sign-in. Receipts and alerts go here."
        />
      </ListCard>
      <DiscardChangesSheet hasUnsavedChanges={form.isDirty && !isSuccess} />
    </Screen>
  );
}
