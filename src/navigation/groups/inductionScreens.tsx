import { CardEditorScreen } from '../../screens/cards/CardEditorScreen';
import { NewLicenceScreen } from '../../screens/cards/NewLicenceScreen';
import { SavedCardsScreen } from '../../screens/cards/SavedCardsScreen';
import { RequiredLicenceScreen } from '../../screens/induction/updates/RequiredLicenceScreen';
import { Stack } from '../Stack';

export const inductionScreens = (
  <Stack.Group>
    <Stack.Screen name="RequiredLicence" component={RequiredLicenceScreen} />
    <Stack.Screen name="SavedCards" component={SavedCardsScreen} />
    <Stack.Screen name="CardEditor" component={CardEditorScreen} />
    <Stack.Screen name="NewLicence" component={NewLicenceScreen} />
  </Stack.Group>
);
