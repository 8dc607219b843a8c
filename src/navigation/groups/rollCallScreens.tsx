import { RollCallDetailScreen } from '../../screens/rollCalls/RollCallDetailScreen';
import { RollCallScreen } from '../../screens/rollCalls/RollCallScreen';
import { Stack, taskScreenOptions } from '../Stack';

export const rollCallScreens = (
  <Stack.Group>
    <Stack.Screen
      name="RollCall"
      component={RollCallScreen}
      options={taskScreenOptions}
    />
    <Stack.Screen name="RollCallDetail" component={RollCallDetailScreen} />
  </Stack.Group>
);
