import {
  PlansScreen,
  SafetyDocumentsScreen,
} from '../../screens/documents/library/DocumentLibraryScreen';
import { DocumentEditorScreen } from '../../screens/documents/manager/DocumentEditorScreen';
import { DocumentManagerScreen } from '../../screens/documents/manager/DocumentManagerScreen';
import { Stack } from '../Stack';

export const documentScreens = (
  <Stack.Group>
    <Stack.Screen name="Plans" component={PlansScreen} />
    <Stack.Screen name="SafetyDocuments" component={SafetyDocumentsScreen} />
    <Stack.Screen name="DocumentManager" component={DocumentManagerScreen} />
    <Stack.Screen name="DocumentEditor" component={DocumentEditorScreen} />
  </Stack.Group>
);
