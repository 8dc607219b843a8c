import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useTranslation } from 'react-i18next';
import { IconTile, ListRow } from '../../components';
import { useStackNavigation } from '../../navigation/routes';
import type { Site } from '../../services/sites/siteQueries';

/** Opens the user's own induction. It renders nothing until the server has one. */
export function MyInductionRow({ site }: { site: Site }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { inductionId } = site.membership;
  if (inductionId === null) {
    return null;
  }
  return (
    <ListRow
      leading={<IconTile icon={ClipboardCheck} />}
      title={t('induction.record.title')}
      subtitle={t('induction.record.subtitle')}
      onPress={() =>
        navigation.navigate('InductionDetail', { siteId: site.id, inductionId })
      }
    />
  );
}
