import { ContactCodeScreen } from '../screens/auth/ContactCodeScreen';
import { ProfileLoadingScreen } from '../screens/auth/ProfileLoadingScreen';
import { ProfileSetupScreen } from '../screens/auth/ProfileSetupScreen';
import { VerificationOfferScreen } from '../screens/auth/VerificationOfferScreen';
import { useOfferedContact } from '../services/profile/contactVerification';
import { useProfileQuery } from '../services/profile/profileHooks';
import { documentScreens } from './groups/documentScreens';
import { inductionScreens } from './groups/inductionScreens';
import { viewerScreens } from './groups/viewerScreens';
import { attendanceScreens } from './groups/attendanceScreens';
import { registerScreens } from './groups/registerScreens';
import { rollCallScreens } from './groups/rollCallScreens';
import { siteScreens } from './groups/siteScreens';
import { reportScreens } from './groups/reportScreens';
import { settingsScreens } from './groups/settingsScreens';
import { Stack } from './Stack';
import { TabNavigator } from './TabNavigator';

/** The screens of a logged-in user. A new one passes through Profile setup first. */
export function UserNavigator() {
  const profile = useProfileQuery().data;
  const offeredContact = useOfferedContact();
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, orientation: 'portrait' }}
    >
      {!profile && (
        <Stack.Screen name="ProfileLoading" component={ProfileLoadingScreen} />
      )}
      {profile && !profile.hasProfile && (
        <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
      )}
      {offeredContact !== null && (
        <Stack.Group navigationKey="verificationOffer">
          <Stack.Screen
            name="VerificationOffer"
            component={VerificationOfferScreen}
            initialParams={{ contact: offeredContact }}
          />
          <Stack.Screen name="ContactCode" component={ContactCodeScreen} />
        </Stack.Group>
      )}
      {profile?.hasProfile && offeredContact === null && (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {inductionScreens}
          {documentScreens}
          {reportScreens}
          {viewerScreens}
          {settingsScreens}
          {attendanceScreens}
          {registerScreens}
          {rollCallScreens}
          {siteScreens}
        </>
      )}
    </Stack.Navigator>
  );
}
