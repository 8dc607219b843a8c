import { ContactCodeScreen } from '../../screens/auth/ContactCodeScreen';
import { ChangeContactScreen } from '../../screens/settings/ChangeContactScreen';
import { DeleteAccountCodeScreen } from '../../screens/settings/DeleteAccountCodeScreen';
import { DeleteAccountScreen } from '../../screens/settings/DeleteAccountScreen';
import { EditProfileScreen } from '../../screens/settings/EditProfileScreen';
import { PrivacyScreen } from '../../screens/settings/PrivacyScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { Stack } from '../Stack';

export const settingsScreens = (
  <Stack.Group>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="EditProfile" component={EditProfileScreen} />
    <Stack.Screen name="ChangeContact" component={ChangeContactScreen} />
    <Stack.Screen name="ContactCode" component={ContactCodeScreen} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <Stack.Screen
      name="DeleteAccountCode"
      component={DeleteAccountCodeScreen}
    />
  </Stack.Group>
);
