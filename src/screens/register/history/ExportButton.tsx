import Download from 'lucide-react-native/icons/download';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { Banner, IconButton } from '../../../components';
import { useDisclosure } from '../../../hooks/useDisclosure';
import {
  hasCriteria,
  type HistoryFilter,
} from '../../../services/register/historyFilter';
import { joinDetails } from '../../../utils/text';
import { ExportSheet } from '../ExportSheet';

export function ExportButton({ filter }: { filter: HistoryFilter }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const search = filter.search.trim();
  const criteria = joinDetails(
    filter.person?.fullName,
    filter.company,
    filter.status && t(`register.statuses.${filter.status}`),
    search && t('register.export.searchCriterion', { search }),
  );
  return (
    <>
      <IconButton
        icon={Download}
        accessibilityLabel={t('register.export.register.title')}
        onPress={sheet.open}
      />
      <ExportSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        subject={{ kind: 'register', ...filter }}
      >
        {hasCriteria(filter) && (
          <Banner
            tone="info"
            icon={SlidersHorizontal}
            message={t('register.export.filtered', { criteria })}
          />
        )}
      </ExportSheet>
    </>
  );
}
