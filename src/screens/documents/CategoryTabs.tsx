import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components';
import {
  filterByCategory,
  type DocumentCategory,
} from '../../services/documents/documentKinds';
import type { SiteDocument } from '../../services/documents/documentQueries';
import { joinDetails } from '../../utils/text';

interface CategoryTabsProps {
  categories: readonly DocumentCategory[];
  /** When given, each tab shows how many of these are in its category. */
  countedDocuments?: SiteDocument[];
  value: DocumentCategory;
  onChange(category: DocumentCategory): void;
}

export function CategoryTabs({
  categories,
  countedDocuments,
  ...controlProps
}: CategoryTabsProps) {
  const { t } = useTranslation();
  const options = categories.map(category => ({
    value: category,
    label: joinDetails(
      t(`documents.categories.${category}.name`),
      countedDocuments &&
        String(filterByCategory(countedDocuments, category).length),
    ),
  }));
  return <SegmentedControl options={options} {...controlProps} />;
}
