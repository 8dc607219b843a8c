import { useQuery } from '@tanstack/react-query';
import Info from 'lucide-react-native/icons/info';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  OptionSheet,
  SelectField,
  SkeletonList,
} from '../../../components';
import { useDisclosure } from '../../../hooks/useDisclosure';
import {
  buildMembersQuery,
  type Member,
} from '../../../services/people/peopleQueries';
import type { AttendeeValues } from '../../../services/register/attendeeSchema';
import { useBoardQuery } from '../../../services/register/boardHooks';
import type { Board } from '../../../services/register/boardQueries';
import { useSession } from '../../../services/session/SessionContext';
import { joinDetails } from '../../../utils/text';
import { QueryContent } from '../../common/QueryContent';

export function MemberField({
  siteId,
  control,
}: {
  siteId: string;
  control: Control<AttendeeValues>;
}) {
  const { t } = useTranslation();
  const { api } = useSession();
  const membersQuery = useQuery(buildMembersQuery(api, siteId));
  const board = useBoardQuery(siteId).data;
  return (
    <QueryContent
      query={membersQuery}
      errorTitle={t('register.signIn.workersLoadFailed')}
      skeleton={<SkeletonList rowCount={1} />}
      showsDataAge={false}
    >
      {members => (
        <MemberSelect
          members={listEligibleMembers(members, board)}
          control={control}
        />
      )}
    </QueryContent>
  );
}

function MemberSelect({
  members,
  control,
}: {
  members: Member[];
  control: Control<AttendeeValues>;
}) {
  const { t } = useTranslation();
  const picker = useDisclosure();
  const { field, fieldState } = useController({ control, name: 'member' });
  if (members.length === 0) {
    return (
      <Banner
        tone="info"
        icon={Info}
        message={t('register.signIn.noWorkers')}
      />
    );
  }
  return (
    <>
      <SelectField
        label={t('register.signIn.worker')}
        placeholder={t('register.signIn.workerPlaceholder')}
        hint={t('register.signIn.workerHint')}
        error={fieldState.error?.message}
        value={field.value?.fullName ?? null}
        isOpen={picker.isOpen}
        onPress={picker.open}
      />
      <OptionSheet
        isOpen={picker.isOpen}
        onClose={picker.close}
        title={t('register.signIn.workerPlaceholder')}
        searchLabel={t('register.board.search')}
        options={members.map(member => ({
          value: member.userId,
          label: member.fullName,
          description: joinDetails(member.company, member.trade),
        }))}
        selectedValue={field.value?.userId ?? null}
        onSelect={userId =>
          field.onChange(members.find(member => member.userId === userId))
        }
      />
    </>
  );
}

function listEligibleMembers(
  members: Member[],
  board: Board | undefined,
): Member[] {
  const userIdsOnSite = new Set(board?.entries.map(entry => entry.userId));
  return members.filter(
    member =>
      member.inductionState !== 'not_inducted' &&
      !member.isBlocked &&
      !userIdsOnSite.has(member.userId),
  );
}
