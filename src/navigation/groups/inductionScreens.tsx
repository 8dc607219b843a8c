import { CardEditorScreen } from '../../screens/cards/CardEditorScreen';
import { NewLicenceScreen } from '../../screens/cards/NewLicenceScreen';
import { SavedCardsScreen } from '../../screens/cards/SavedCardsScreen';
import { InductionScreen } from '../../screens/induction/InductionScreen';
import { ChangedNoticesScreen } from '../../screens/induction/updates/ChangedNoticesScreen';
import { RequiredLicenceScreen } from '../../screens/induction/updates/RequiredLicenceScreen';
import { SiteUpdatesScreen } from '../../screens/induction/updates/SiteUpdatesScreen';
import { Stack, taskScreenOptions } from '../Stack';

export const inductionScreens = (
  <Stack.Group>
    <Stack.Screen
      name="Induction"
      component={InductionScreen}
      // The back gesture would take a signature's stroke that starts near the edge.
      options={{ ...taskScreenOptions, gestureEnabled: false }}
    />
    <Stack.Screen name="SiteUpdates" component={SiteUpdatesScreen} />
    <Stack.Screen name="ChangedNotices" component={ChangedNoticesScreen} />
    <Stack.Screen name="RequiredLicence" component={RequiredLicenceScreen} />
    <Stack.Screen name="SavedCards" component={SavedCardsScreen} />
    <Stack.Screen name="CardEditor" component={CardEditorScreen} />
    <Stack.Screen name="NewLicence" component={NewLicenceScreen} />
  </Stack.Group>
);
