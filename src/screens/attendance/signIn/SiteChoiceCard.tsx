import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Button,
  Card,
  OptionSheet,
  TextRow,
  Typography,
} from '../../../components';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import type { Site } from '../../../services/sites/siteQueries';

interface SiteChoiceCardProps {
  site: Site;
  sites: Site[];
  onSelect(siteId: string): void;
}

export function SiteChoiceCard({ site, sites, onSelect }: SiteChoiceCardProps) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const canChangeSite = sites.length > 1;
  const showsAvatar = !useIsCompactLayout() && !canChangeSite;
  return (
    <Card>
      <TextRow
        leading={
          showsAvatar && (
            <Avatar name={site.name} tone="success" shape="square" />
          )
        }
        trailing={
          canChangeSite && (
            <Button
              variant="secondary"
              size="medium"
              label={t('common.change')}
              accessibilityLabel={t('attendance.signIn.changeSite')}
              onPress={sheet.open}
            />
          )
        }
      >
        <Typography variant="button">{site.name}</Typography>
        <Typography variant="secondary" color="textSecondary" numberOfLines={2}>
          {site.addressText}
        </Typography>
      </TextRow>
      <OptionSheet
        isOpen={sheet.isOpen}
        title={t('attendance.signIn.chooseSite')}
        options={sites.map(({ id, name, addressText }) => ({
          value: id,
          label: name,
          description: addressText,
        }))}
        selectedValue={site.id}
        onSelect={onSelect}
        onClose={sheet.close}
      />
    </Card>
  );
}
