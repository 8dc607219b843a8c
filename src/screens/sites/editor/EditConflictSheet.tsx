import { useTranslation } from 'react-i18next';
import {
  Button,
  ListCard,
  ListRow,
  Sheet,
  Typography,
} from '../../../components';
import type { SiteChange } from '../../../services/sites/siteForm';

interface EditConflictSheetProps {
  /** What the other manager saved. */
  changes: SiteChange[];
  isOpen: boolean;
  onClose(): void;
}

export function EditConflictSheet({
  changes,
  isOpen,
  onClose,
}: EditConflictSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('sites.conflict.title')}
      subtitle={t('sites.conflict.subtitle')}
      footer={<Button label={t('sites.conflict.review')} onPress={onClose} />}
      isOpen={isOpen}
      onClose={onClose}
    >
      <ListCard>
        {changes.map(({ field, value }) => (
          <ListRow
            key={field}
            title={t(`sites.fields.${field}.label`)}
            subtitle={
              [value].flat().join(', ') || t('sites.conflict.emptyValue')
            }
          />
        ))}
      </ListCard>
      <Typography color="textSecondary">
        {t('sites.conflict.message')}
      </Typography>
    </Sheet>
  );
}
