import { useTranslation } from 'react-i18next';
import { Button, Column, StatusCard, Typography } from '../../../components';
import { useStackNavigation } from '../../../navigation/routes';

export function ArchivedSiteCard({ siteId }: { siteId: string }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <StatusCard>
      <Column>
        <Typography variant="display" color="textInverse">
          {t('sites.detail.archivedTitle')}
        </Typography>
        <Typography variant="secondary" color="textInverseSecondary">
          {t('sites.detail.archivedMessage')}
        </Typography>
      </Column>
      <Button
        variant="inversePrimary"
        size="medium"
        label={t('sites.detail.openHistory')}
        onPress={() =>
          navigation.navigate('Register', { siteId, tab: 'history' })
        }
      />
    </StatusCard>
  );
}
