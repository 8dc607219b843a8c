import Ban from 'lucide-react-native/icons/ban';
import KeyRound from 'lucide-react-native/icons/key-round';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserCog from 'lucide-react-native/icons/user-cog';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  IconTile,
  ListCard,
  ListRow,
  SectionTitle,
  Typography,
  useShowToast,
} from '../../components';
import { useRetainedValue } from '../../hooks/useRetainedValue';
import {
  listMemberActions,
  type MemberAction,
} from '../../services/people/memberActions';
import { useMemberAction } from '../../services/people/peopleHooks';
import type { Member } from '../../services/people/peopleQueries';
import type { Site } from '../../services/sites/siteQueries';
import { ConfirmMutationSheet } from '../common/ConfirmMutationSheet';

const iconsByAction = {
  promote: UserCog,
  transfer: KeyRound,
  demote: UserMinus,
  block: Ban,
  unblock: UserCheck,
};

const destructiveActions: MemberAction[] = ['transfer', 'demote', 'block'];

interface MemberAccessSectionProps {
  site: Site;
  member: Member;
}

export function MemberAccessSection({
  site,
  member,
}: MemberAccessSectionProps) {
  const { t } = useTranslation();
  const [selectedAction, setSelectedAction] = useState<MemberAction | null>(
    null,
  );
  const actions = listMemberActions(site, member);
  return (
    <>
      <SectionTitle title={t('people.member.access')} />
      {actions.length > 0 ? (
        <ListCard>
          {actions.map(action => (
            <ListRow
              key={action}
              leading={
                <IconTile
                  icon={iconsByAction[action]}
                  tone={action === 'block' ? 'danger' : 'neutral'}
                />
              }
              title={t(`people.actions.${action}.label`)}
              titleColor={action === 'block' ? 'danger' : 'text'}
              subtitle={t(`people.actions.${action}.hint`)}
              onPress={() => setSelectedAction(action)}
            />
          ))}
        </ListCard>
      ) : (
        <Typography variant="secondary" color="textSecondary">
          {t(
            site.membership.isOwner
              ? 'people.member.ownerHint'
              : 'people.member.ownerOnlyHint',
          )}
        </Typography>
      )}
      <MemberActionSheet
        site={site}
        member={member}
        selectedAction={selectedAction}
        onClose={() => setSelectedAction(null)}
      />
    </>
  );
}

interface MemberActionSheetProps extends MemberAccessSectionProps {
  /** Null closes the sheet. */
  selectedAction: MemberAction | null;
  onClose(): void;
}

function MemberActionSheet({
  site,
  member,
  selectedAction,
  onClose,
}: MemberActionSheetProps) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const mutation = useMemberAction(site.id, member.userId);
  const action = useRetainedValue(selectedAction);
  if (!action) {
    return null;
  }
  return (
    <ConfirmMutationSheet
      disclosure={{ isOpen: selectedAction !== null, close: onClose }}
      title={t(`people.actions.${action}.title`)}
      subtitle={member.fullName}
      message={t(`people.actions.${action}.message`)}
      confirmLabel={t(`people.actions.${action}.confirm`)}
      isDestructive={destructiveActions.includes(action)}
      mutation={mutation}
      variables={action}
      onDone={() =>
        showToast(t(`people.actions.${action}.done`, { name: member.fullName }))
      }
    />
  );
}
