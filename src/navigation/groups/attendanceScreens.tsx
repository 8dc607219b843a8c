import { AttendanceCorrectionScreen } from '../../screens/attendance/correction/AttendanceCorrectionScreen';
import { AttendanceDetailScreen } from '../../screens/attendance/detail/AttendanceDetailScreen';
import { SignInScreen } from '../../screens/attendance/signIn/SignInScreen';
import { UnsentItemsScreen } from '../../screens/sync/UnsentItemsScreen';
import { Stack, taskScreenOptions } from '../Stack';

export const attendanceScreens = (
  <Stack.Group>
    <Stack.Screen
      name="SignIn"
      component={SignInScreen}
      // The iOS back gesture would compete with the swipe.
      options={{ ...taskScreenOptions, gestureEnabled: false }}
    />
    <Stack.Screen name="AttendanceDetail" component={AttendanceDetailScreen} />
    <Stack.Screen
      name="AttendanceCorrection"
      component={AttendanceCorrectionScreen}
      options={taskScreenOptions}
    />
    <Stack.Screen name="UnsentItems" component={UnsentItemsScreen} />
  </Stack.Group>
);
