import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Badge, ListRow } from '../../components';
import type { RollCallPerson } from '../../services/rollCalls/rollCallQueries';
import { describePerson } from '../../services/rollCalls/rollCallText';

export function PersonResultRow({ person }: { person: RollCallPerson }) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={person.fullName}
      subtitle={describePerson(person)}
      badge={
        person.markedSafeAt ? (
          <Badge tone="success" icon={Check} label={t('rollCalls.safe')} />
        ) : (
          <Badge
            tone="danger"
            icon={TriangleAlert}
            label={t('rollCalls.notSeen')}
          />
        )
      }
    />
  );
}
