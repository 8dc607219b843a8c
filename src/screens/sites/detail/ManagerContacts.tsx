import { useTranslation } from 'react-i18next';
import { Avatar, ListCard, ListRow } from '../../../components';
import type { Site } from '../../../services/sites/siteQueries';
import { CallButton } from '../../common/CallButton';

export function ManagerContacts({ managers }: Pick<Site, 'managers'>) {
  const { t } = useTranslation();
  return (
    <ListCard>
      {managers.map(({ userId, fullName, mobile }) => (
        <ListRow
          key={userId}
          title={fullName}
          subtitle={t('sites.detail.siteManager')}
          leading={<Avatar name={fullName} />}
          action={mobile && <CallButton name={fullName} mobile={mobile} />}
        />
      ))}
    </ListCard>
  );
}
