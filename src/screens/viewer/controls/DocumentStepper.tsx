import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { IconButton, Row, Typography } from '../../../components';
import { createThemedStyles, radii } from '../../../themes';
import { useViewer } from '../ViewerContext';

/** Steps through the documents of one category, in the order of their list. */
export function DocumentStepper() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { document, siblings, openDocument } = useViewer();
  if (siblings.length < 2) {
    return null;
  }
  const { category } = document;
  const index = siblings.findIndex(({ id }) => id === document.id);
  const previousDocument = siblings[index - 1];
  const nextDocument = siblings[index + 1];
  return (
    <Row gap="sm" style={styles.stepper}>
      <IconButton
        icon={ChevronLeft}
        accessibilityLabel={t(`viewer.stepper.${category}.previous`)}
        isDisabled={!previousDocument}
        onPress={() => previousDocument && openDocument(previousDocument)}
      />
      <Typography variant="captionStrong" align="center">
        {t(`viewer.stepper.${category}.position`, {
          number: index + 1,
          total: siblings.length,
        })}
      </Typography>
      <IconButton
        icon={ChevronRight}
        accessibilityLabel={t(`viewer.stepper.${category}.next`)}
        isDisabled={!nextDocument}
        onPress={() => nextDocument && openDocument(nextDocument)}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  stepper: {
    maxWidth: '100%',
    borderRadius: radii.full,
    backgroundColor: colors.surfaceMuted,
  },
}));
