import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { Button, Icon, ListRow, Row } from '../../components';
import type { DraftPerson } from '../../services/rollCalls/rollCallDraft';
import { describePerson } from '../../services/rollCalls/rollCallText';
import { CallButton } from '../common/CallButton';
import { useIsRowStacked } from '../common/useIsRowStacked';

interface DraftPersonRowProps {
  person: DraftPerson;
  onToggleSafe(): void;
}

export function DraftPersonRow({ person, onToggleSafe }: DraftPersonRowProps) {
  const { t } = useTranslation();
  const { fullName: name, mobile } = person;
  const isStacked = useIsRowStacked(name);
  const isSafe = person.markedSafeAt !== null;
  const actions = (
    <Row gap="sm">
      {mobile && !isSafe ? <CallButton name={name} mobile={mobile} /> : null}
      <Button
        variant="secondary"
        size="medium"
        fillsRow={isStacked}
        label={t(
          isSafe ? 'rollCalls.active.undo' : 'rollCalls.active.markSafe',
        )}
        accessibilityLabel={t(
          isSafe
            ? 'rollCalls.active.undoPerson'
            : 'rollCalls.active.markPersonSafe',
          { name },
        )}
        onPress={onToggleSafe}
      />
    </Row>
  );
  return (
    <ListRow
      title={name}
      subtitle={describePerson(person)}
      leading={isSafe && <Icon icon={Check} color="success" />}
      action={!isStacked && actions}
    >
      {isStacked && actions}
    </ListRow>
  );
}
