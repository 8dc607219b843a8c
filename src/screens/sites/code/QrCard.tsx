import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Column, StatusCard, Typography } from '../../../components';
import { useDevice } from '../../../device';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import type { ManagedSite } from '../../../services/sites/siteGroups';
import { buildSiteLink } from '../../../services/sites/siteLinks';
import { createThemedStyles, radii, spacing, useColors } from '../../../themes';

const QR_SIZES = { regular: 168, compact: 128 };

export function QrCard({ site }: { site: ManagedSite }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { ink, paper } = useColors();
  const qrSize = useIsCompactLayout() ? QR_SIZES.compact : QR_SIZES.regular;
  const { code } = site.settings;
  const link = buildSiteLink(useDevice().config.apiUrl, code);
  // A screen reader would otherwise pronounce the code as a word.
  const spelledCode = [...code].join(' ');
  return (
    <StatusCard style={styles.card}>
      <Column>
        <Typography variant="heading" color="textInverse" align="center">
          {site.name}
        </Typography>
        <Typography
          variant="secondary"
          color="textInverseSecondary"
          align="center"
        >
          {t('sites.code.scanHint')}
        </Typography>
      </Column>
      <View
        accessible
        role="img"
        aria-label={t('sites.code.qrLabel', { code: spelledCode })}
        style={styles.paper}
      >
        <QRCode
          value={link}
          size={qrSize}
          color={ink}
          backgroundColor={paper}
        />
      </View>
      <Typography
        selectable
        adjustsFontSizeToFit
        numberOfLines={1}
        variant="display"
        color="textInverse"
        align="center"
        style={styles.code}
      >
        {code}
      </Typography>
    </StatusCard>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { gap: spacing.lg, paddingHorizontal: spacing.md },
  paper: {
    alignSelf: 'center',
    padding: spacing.xxl,
    borderRadius: radii.card,
    backgroundColor: colors.paper,
  },
  code: { letterSpacing: 6 },
}));
