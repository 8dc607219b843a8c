import { useTranslation } from 'react-i18next';
import {
  Button,
  Column,
  Row,
  StatusCard,
  Typography,
} from '../../../components';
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
      <Row gap="md">
        <Button
          fillsRow
          variant="inverseSecondary"
          size="medium"
          label={t('sites.detail.openRollCalls')}
          onPress={() => navigation.navigate('RollCall', { siteId })}
        />
        <Button
          fillsRow
          variant="inversePrimary"
          size="medium"
          label={t('sites.detail.openHistory')}
          onPress={() =>
            navigation.navigate('Register', { siteId, tab: 'history' })
          }
        />
      </Row>
    </StatusCard>
  );
}
