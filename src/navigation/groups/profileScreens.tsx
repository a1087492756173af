import { AboutScreen } from '../../screens/profile/AboutScreen';
import { ChangePasswordScreen } from '../../screens/profile/ChangePasswordScreen';
import { ContactDetailsScreen } from '../../screens/profile/ContactDetailsScreen';
import { DeleteAccountScreen } from '../../screens/profile/DeleteAccountScreen';
import { ProfileScreen } from '../../screens/profile/ProfileScreen';
import { SavedPlatesScreen } from '../../screens/profile/SavedPlatesScreen';
import { Stack } from '../Stack';

export type ProfileParamList = {
  Profile: undefined;
  ContactDetails: undefined;
  SavedPlates: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
  About: undefined;
};

export const profileScreens = (
  <Stack.Group>
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="ContactDetails" component={ContactDetailsScreen} />
    <Stack.Screen name="SavedPlates" component={SavedPlatesScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
  </Stack.Group>
);
