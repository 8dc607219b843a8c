import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Button,
  ButtonRow,
  Column,
  Row,
  StatusCard,
  Typography,
} from '../../components';
import { useNow } from '../../hooks/useNow';
import { useStackNavigation } from '../../navigation/routes';
import {
  useLiveBoard,
  type LiveBoard,
} from '../../services/register/boardHooks';
import type { Board } from '../../services/register/boardQueries';
import { summarizeBoard } from '../../services/register/boardSummary';
import type { Site } from '../../services/sites/siteQueries';
import { joinDetails } from '../../utils/text';
import { formatRecentTime } from '../../utils/time';

export function HeadcountCard({ site }: { site: Site }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const liveBoard = useLiveBoard(site.id);
  const board = liveBoard.query.data;
  return (
    <StatusCard>
      <Row justify="space-between" gap="sm" wraps>
        <ConnectionBadge liveBoard={liveBoard} timeZone={site.timeZone} />
        {board && liveBoard.status !== 'disconnected' && (
          <Typography variant="secondary" color="textInverseSecondary">
            {t('register.headcount.visitsToday', {
              count: board.todayAttendanceCount,
            })}
          </Typography>
        )}
      </Row>
      {board ? (
        <Headcount board={board} />
      ) : (
        <HeadcountText
          title={t('register.board.tab')}
          detail={t(
            liveBoard.status === 'disconnected'
              ? 'register.headcount.unavailable'
              : 'register.headcount.loading',
          )}
        />
      )}
      <ButtonRow>
        <Button
          variant="inverseSecondary"
          size="medium"
          icon={Siren}
          label={t('register.headcount.rollCall')}
          onPress={() => navigation.navigate('RollCall', { siteId: site.id })}
        />
        <Button
          variant="inversePrimary"
          size="medium"
          label={t('register.headcount.openBoard')}
          onPress={() =>
            navigation.navigate('Register', { siteId: site.id, tab: 'board' })
          }
        />
      </ButtonRow>
    </StatusCard>
  );
}

function ConnectionBadge({
  liveBoard: { query, status },
  timeZone,
}: {
  liveBoard: LiveBoard;
  timeZone: string;
}) {
  const { t } = useTranslation();
  const now = useNow();
  if (status === 'disconnected' && query.data) {
    const time = formatRecentTime(query.data.generatedAt, timeZone, now);
    return <Badge tone="info" label={t('register.headcount.asOf', { time })} />;
  }
  return (
    <Badge
      tone={status === 'connected' ? 'primary' : 'neutral'}
      label={t(`register.headcount.${status}`)}
    />
  );
}

function Headcount({ board }: { board: Board }) {
  const { t } = useTranslation();
  const { headcount, companies, overdueCount } = summarizeBoard(
    board,
    useNow(),
  );
  const detail = joinDetails(
    t('register.companyCount', { count: companies.length }),
    overdueCount > 0 && t('register.headcount.overdue', { overdueCount }),
  );
  return (
    <HeadcountText
      title={t('register.headcount.title', { headcount })}
      detail={headcount === 0 ? t('register.headcount.emptyDetail') : detail}
    />
  );
}

function HeadcountText({ title, detail }: { title: string; detail: string }) {
  return (
    <Column>
      <Typography role="heading" variant="display" color="textInverse">
        {title}
      </Typography>
      <Typography variant="secondary" color="textInverseSecondary">
        {detail}
      </Typography>
    </Column>
  );
}
