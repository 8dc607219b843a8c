import { MemberScreen } from '../../screens/people/MemberScreen';
import { PeopleScreen } from '../../screens/people/PeopleScreen';
import { InductionDetailScreen } from '../../screens/reports/detail/InductionDetailScreen';
import { EvidencePhotoScreen } from '../../screens/reports/EvidencePhotoScreen';
import { InductionReportsScreen } from '../../screens/reports/InductionReportsScreen';
import { Stack } from '../Stack';

export const reportScreens = (
  <Stack.Group>
    <Stack.Screen name="InductionReports" component={InductionReportsScreen} />
    <Stack.Screen name="InductionDetail" component={InductionDetailScreen} />
    <Stack.Screen
      name="EvidencePhoto"
      component={EvidencePhotoScreen}
      // The back gesture would take every rightward pan from a zoomed photo.
      options={{
        animation: 'fade',
        orientation: 'default',
        gestureEnabled: false,
      }}
    />
    <Stack.Screen name="People" component={PeopleScreen} />
    <Stack.Screen name="Member" component={MemberScreen} />
  </Stack.Group>
);
