import { AllSitesHistoryScreen } from '../../screens/register/AllSitesHistoryScreen';
import { RegisterScreen } from '../../screens/register/RegisterScreen';
import { SignInAttendeeScreen } from '../../screens/register/signIn/SignInAttendeeScreen';
import { Stack } from '../Stack';

export const registerScreens = (
  <Stack.Group>
    <Stack.Screen name="Register" component={RegisterScreen} />
    <Stack.Screen name="AllSitesHistory" component={AllSitesHistoryScreen} />
    <Stack.Screen name="SignInAttendee" component={SignInAttendeeScreen} />
  </Stack.Group>
);
