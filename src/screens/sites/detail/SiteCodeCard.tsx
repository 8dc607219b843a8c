import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  Column,
  IconTile,
  Touchable,
  Typography,
} from '../../../components';
import { useStackNavigation } from '../../../navigation/routes';
import type { ManagedSite } from '../../../services/sites/siteGroups';
import { sizes, spacing } from '../../../themes';

export function SiteCodeCard({ site }: { site: ManagedSite }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const openSiteCode = () =>
    navigation.navigate('SiteCode', { siteId: site.id });
  return (
    <Card style={styles.card}>
      <Touchable onPress={openSiteCode} style={styles.content}>
        <IconTile icon={QrCode} />
        <Column>
          <Typography variant="secondary" color="textSecondary">
            {t('sites.code.title')}
          </Typography>
          <Typography variant="heading" style={styles.code}>
            {site.settings.code}
          </Typography>
        </Column>
      </Touchable>
      <Button
        variant="secondary"
        size="medium"
        label={t('common.share')}
        onPress={openSiteCode}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  content: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  code: { letterSpacing: 2 },
});
