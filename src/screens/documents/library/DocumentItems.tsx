import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Badge,
  Column,
  Icon,
  ListRow,
  Row,
  Touchable,
  Typography,
} from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { SiteDocument } from '../../../services/documents/documentQueries';
import {
  formatVersionName,
  splitTitle,
} from '../../../services/documents/documentTitles';
import { createThemedStyles, radii, spacing } from '../../../themes';
import { joinDetails } from '../../../utils/text';
import { DocumentThumbnail } from '../DocumentThumbnail';

/** A longer revision label beside a row's text would leave no room for the title. */
const MAX_INLINE_LABEL_LENGTH = 3;

interface DocumentItemProps {
  document: SiteDocument;
  /** Whether the user has yet to open the current version. */
  isNew: boolean;
  isSaved: boolean;
  onPress(): void;
}

export function DocumentCard({
  document,
  isNew,
  isSaved,
  onPress,
}: DocumentItemProps) {
  const styles = useStyles();
  const { heading, detail } = useItemText(document);
  return (
    <Touchable onPress={() => onPress()} style={styles.card}>
      <DocumentThumbnail document={document} size="full" />
      <Column style={styles.cardText}>
        <Row justify="space-between" gap="xs" wraps>
          <Typography variant="bodyStrong" numberOfLines={3}>
            {heading}
          </Typography>
          <VersionBadge document={document} isNew={isNew} />
        </Row>
        <Typography variant="secondary" color="textSecondary" numberOfLines={3}>
          {detail}
        </Typography>
      </Column>
      {!isSaved && (
        <View style={styles.cardCorner}>
          <NotSavedIcon />
        </View>
      )}
    </Touchable>
  );
}

export function DocumentListRow({
  document,
  isNew,
  isSaved,
  onPress,
}: DocumentItemProps) {
  const { heading, detail } = useItemText(document);
  const badge = <VersionBadge document={document} isNew={isNew} />;
  const isBadgeInline =
    (document.revisionLabel ?? '').length <= MAX_INLINE_LABEL_LENGTH;
  return (
    <ListRow
      leading={<DocumentThumbnail document={document} size="row" />}
      title={heading}
      subtitle={detail}
      badge={isBadgeInline && badge}
      trailing={!isSaved && <NotSavedIcon />}
      hasChevron={false}
      onPress={onPress}
    >
      {!isBadgeInline && <Row>{badge}</Row>}
    </ListRow>
  );
}

/** A drawing is headed by its sheet number, and any other document by its title. */
function useItemText(document: SiteDocument) {
  const { t } = useTranslation();
  const { sheetNumber, name } = splitTitle(document.title);
  return {
    heading: sheetNumber ?? name,
    detail: joinDetails(
      document.required && t('documents.required'),
      sheetNumber && name
        ? name
        : t('documents.pageCount', { count: document.pageCount }),
    ),
  };
}

function VersionBadge({
  document,
  isNew,
}: Pick<DocumentItemProps, 'document' | 'isNew'>) {
  const { t } = useTranslation();
  const isVersioned = document.revisionLabel !== null || document.version > 1;
  const label = joinDetails(
    isNew && t('documents.new'),
    isVersioned && formatVersionName(document),
  );
  return label ? (
    <Badge label={label} tone={isNew ? 'info' : 'neutral'} />
  ) : null;
}

function NotSavedIcon() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <View role="img" aria-label={t('documents.notSaved')}>
      <Icon
        icon={isOnline ? CloudDownload : CloudOff}
        size={16}
        color={isOnline ? 'textSecondary' : 'warning'}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flexGrow: 1,
    gap: spacing.sm,
    padding: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  cardText: {
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.xs,
  },
  cardCorner: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    padding: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.full,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
