import { ProfileLoadingScreen } from '../screens/auth/ProfileLoadingScreen';
import { ProfileSetupScreen } from '../screens/auth/ProfileSetupScreen';
import { useProfileQuery } from '../services/profile/profileHooks';
import { documentScreens } from './groups/documentScreens';
import { inductionScreens } from './groups/inductionScreens';
import { viewerScreens } from './groups/viewerScreens';
import { attendanceScreens } from './groups/attendanceScreens';
import { registerScreens } from './groups/registerScreens';
import { rollCallScreens } from './groups/rollCallScreens';
import { siteScreens } from './groups/siteScreens';
import { reportScreens } from './groups/reportScreens';
import { Stack } from './Stack';
import { TabNavigator } from './TabNavigator';

/** The screens of a logged-in user. Until the profile is complete, there is only one. */
export function UserNavigator() {
  const profile = useProfileQuery().data;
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
      {profile?.hasProfile && (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {inductionScreens}
          {documentScreens}
          {reportScreens}
          {viewerScreens}
          {attendanceScreens}
          {registerScreens}
          {rollCallScreens}
          {siteScreens}
        </>
      )}
    </Stack.Navigator>
  );
}
