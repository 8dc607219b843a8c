import BookOpenText from 'lucide-react-native/icons/book-open-text';
import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components';
import type { DocumentCategory } from '../../services/documents/documentKinds';

const iconsByCategory = {
  plan: DraftingCompass,
  spec: BookOpenText,
  safety: ShieldCheck,
};

interface EmptyCategoryProps {
  category: DocumentCategory;
  isManager: boolean;
  children?: ReactNode;
}

export function EmptyCategory({
  category,
  isManager,
  children,
}: EmptyCategoryProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={iconsByCategory[category]}
      title={t(`documents.categories.${category}.empty`)}
      message={t(
        isManager ? 'documents.emptyForManager' : 'documents.emptyForWorker',
      )}
    >
      {children}
    </EmptyState>
  );
}
