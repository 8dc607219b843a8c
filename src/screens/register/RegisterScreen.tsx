import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import {
  IconButton,
  Screen,
  ScreenHeader,
  SegmentedControl,
} from '../../components';
import { useLiveBoard } from '../../services/register/boardHooks';
import { useHistoryFilter } from '../../services/register/historyHooks';
import {
  withManagedSite,
  type ManagedSiteScreenProps,
} from '../common/withManagedSite';
import { BoardTab } from './board/BoardTab';
import { ExportButton } from './history/ExportButton';
import { HistoryView } from './history/HistoryView';

export const RegisterScreen = withManagedSite(function Register({
  site,
  route,
  navigation,
}: ManagedSiteScreenProps<'Register'>) {
  const { t } = useTranslation();
  const liveBoard = useLiveBoard(site.id);
  const filterState = useHistoryFilter(site.id, site.timeZone);
  const isActive = site.status === 'active';
  const tab = route.params.tab ?? (isActive ? 'board' : 'history');
  const headcount = liveBoard.query.data?.entries.length;
  const boardLabel =
    headcount === undefined
      ? t('register.board.tab')
      : t('register.board.tabWithCount', { headcount });
  const openSignIn = () =>
    navigation.navigate('SignInAttendee', { siteId: site.id });

  const actionsByTab = {
    board: isActive && (
      <IconButton
        icon={UserPlus}
        accessibilityLabel={t('register.signIn.title')}
        onPress={openSignIn}
      />
    ),
    history: <ExportButton filter={filterState.filter} />,
  };
  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('register.title')}
          subtitle={site.name}
          action={actionsByTab[tab]}
        />
      }
    >
      <SegmentedControl
        options={[
          { value: 'board', label: boardLabel },
          { value: 'history', label: t('register.history.title') },
        ]}
        value={tab}
        onChange={newTab => navigation.setParams({ tab: newTab })}
      />
      {tab === 'board' ? (
        <BoardTab site={site} liveBoard={liveBoard} onSignIn={openSignIn} />
      ) : (
        <HistoryView {...filterState} />
      )}
    </Screen>
  );
});
