import { NoticeEditorScreen } from '../../screens/notices/NoticeEditorScreen';
import { NoticesScreen } from '../../screens/notices/NoticesScreen';
import { StarterRulesScreen } from '../../screens/notices/StarterRulesScreen';
import { SiteCodeScreen } from '../../screens/sites/code/SiteCodeScreen';
import { SiteDetailScreen } from '../../screens/sites/detail/SiteDetailScreen';
import { NewSiteScreen } from '../../screens/sites/editor/NewSiteScreen';
import { ReportAddressScreen } from '../../screens/sites/editor/ReportAddressScreen';
import { SiteEditorScreen } from '../../screens/sites/editor/SiteEditorScreen';
import { EnterSiteCodeScreen } from '../../screens/sites/lookup/EnterSiteCodeScreen';
import { Stack, taskScreenOptions } from '../Stack';

export const siteScreens = (
  <Stack.Group>
    <Stack.Screen name="SiteDetail" component={SiteDetailScreen} />
    <Stack.Screen name="SiteCode" component={SiteCodeScreen} />
    <Stack.Screen name="SiteEditor" component={SiteEditorScreen} />
    <Stack.Screen name="ReportAddress" component={ReportAddressScreen} />
    <Stack.Screen name="Notices" component={NoticesScreen} />
    <Stack.Group screenOptions={taskScreenOptions}>
      <Stack.Screen name="EnterSiteCode" component={EnterSiteCodeScreen} />
      <Stack.Screen name="NewSite" component={NewSiteScreen} />
      <Stack.Screen name="NoticeEditor" component={NoticeEditorScreen} />
      <Stack.Screen name="StarterRules" component={StarterRulesScreen} />
    </Stack.Group>
  </Stack.Group>
);
