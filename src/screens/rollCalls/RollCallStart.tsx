import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';
import {
  Button,
  FooterHint,
  Screen,
  ScreenHeader,
  SectionTitle,
  StatusCard,
  Typography,
} from '../../components';
import type { Board } from '../../services/register/boardQueries';
import { useRollCallActions } from '../../services/rollCalls/useRollCallDraft';
import { useSession } from '../../services/session/SessionContext';
import { getSiteKey, type Site } from '../../services/sites/siteQueries';
import { ListAge } from './ListAge';
import { PastRollCalls } from './PastRollCalls';

interface RollCallStartProps {
  site: Site;
  board: Board | undefined;
  isBoardLoading: boolean;
}

/** Start never waits for the board: one that loads later is merged into the roll call. */
export function RollCallStart({
  site,
  board,
  isBoardLoading,
}: RollCallStartProps) {
  const { t } = useTranslation();
  const { queryClient } = useSession();
  const { startRollCall } = useRollCallActions(site);
  const isArchived = site.status === 'archived';
  return (
    <Screen
      header={
        <ScreenHeader
          backKind="close"
          title={t('rollCalls.title')}
          subtitle={site.name}
        />
      }
      footer={
        <>
          {isArchived && <FooterHint text={t('rollCalls.start.closedHint')} />}
          <Button
            icon={Siren}
            label={t('rollCalls.start.button')}
            isDisabled={isArchived}
            onPress={() => startRollCall(board)}
          />
        </>
      }
      onRefresh={() =>
        queryClient.invalidateQueries({ queryKey: getSiteKey(site.id) })
      }
    >
      {!isArchived && (
        <StatusCard>
          <Typography variant="display" color="textInverse">
            {board
              ? t('rollCalls.start.headcount', { count: board.entries.length })
              : t('rollCalls.start.noList')}
          </Typography>
          <Typography color="textInverse">
            {t(board ? 'rollCalls.start.hint' : 'rollCalls.start.noListHint')}
          </Typography>
          <ListAge
            listedAt={board?.generatedAt ?? null}
            timeZone={site.timeZone}
            isLoading={isBoardLoading}
          />
        </StatusCard>
      )}
      <SectionTitle title={t('rollCalls.past.title')} />
      <PastRollCalls site={site} />
    </Screen>
  );
}
