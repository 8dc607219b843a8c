import { DocumentViewerScreen } from '../../screens/viewer/DocumentViewerScreen';
import { Stack } from '../Stack';

export const viewerScreens = (
  // A full-screen back gesture would take every rightward pan from the drawing.
  <Stack.Group
    screenOptions={{ orientation: 'default', fullScreenGestureEnabled: false }}
  >
    <Stack.Screen name="DocumentViewer" component={DocumentViewerScreen} />
  </Stack.Group>
);
