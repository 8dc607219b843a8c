import { UnsentItemsScreen } from '../../screens/sync/UnsentItemsScreen';
import { Stack } from '../Stack';

export const attendanceScreens = (
  <Stack.Group>
    <Stack.Screen name="UnsentItems" component={UnsentItemsScreen} />
  </Stack.Group>
);
