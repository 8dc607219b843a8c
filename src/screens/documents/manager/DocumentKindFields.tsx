import { useTranslation } from 'react-i18next';
import { Field, ListCard, SwitchRow } from '../../../components';
import {
  ALL_CATEGORIES,
  type DocumentCategory,
  type DocumentKind,
} from '../../../services/documents/documentKinds';
import { CategoryTabs } from '../CategoryTabs';

interface DocumentKindFieldsProps extends DocumentKind {
  onCategoryChange(category: DocumentCategory): void;
  onRequiredChange(required: boolean): void;
}

export function DocumentKindFields({
  category,
  required,
  onCategoryChange,
  onRequiredChange,
}: DocumentKindFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <Field label={t('documents.editor.category')}>
        <CategoryTabs
          categories={ALL_CATEGORIES}
          value={category}
          onChange={onCategoryChange}
        />
      </Field>
      {category === 'safety' && (
        <ListCard>
          <SwitchRow
            title={t('documents.required')}
            subtitle={t('documents.editor.requiredHint')}
            isOn={required}
            onChange={onRequiredChange}
          />
        </ListCard>
      )}
    </>
  );
}
