import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Share2 from 'lucide-react-native/icons/share-2';
import Table from 'lucide-react-native/icons/table';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  FooterHint,
  Icon,
  IconTile,
  InlineError,
  ListCard,
  ListRow,
  Sheet,
  Touchable,
} from '../../components';
import { useIsOnline } from '../../hooks/useIsOnline';
import { describeError } from '../../services/api/describeError';
import {
  useShareExport,
  type ExportFormat,
  type ExportSubject,
} from '../../services/register/useShareExport';
import { joinDetails } from '../../utils/text';
import { formatDateRange } from '../../utils/time';

const formatOptions = [
  { format: 'pdf', icon: FileText, tone: 'danger' },
  { format: 'xlsx', icon: FileSpreadsheet, tone: 'success' },
  { format: 'csv', icon: Table, tone: 'info' },
] as const;

interface ExportSheetProps {
  isOpen: boolean;
  onClose(): void;
  subject: ExportSubject;
  /** Shown above the formats. */
  children?: ReactNode;
}

export function ExportSheet({
  isOpen,
  onClose,
  subject,
  children,
}: ExportSheetProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [selectedFormat, setSelectedFormat] = useState<ExportFormat>('pdf');
  const { scopeName, download, shareExport } = useShareExport(subject);

  function selectFormat(format: ExportFormat) {
    setSelectedFormat(format);
    download.reset();
  }

  const footer = (
    <>
      <InlineError message={describeError(download.error)} />
      {!isOnline && !download.error && (
        <FooterHint text={t('errors.offline')} />
      )}
      <Button
        icon={Share2}
        label={t(`register.export.formats.${selectedFormat}.share`)}
        isLoading={download.isPending}
        onPress={() => shareExport(selectedFormat, onClose)}
      />
    </>
  );
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      onClosed={download.reset}
      title={t(`register.export.${subject.kind}.title`)}
      subtitle={joinDetails(
        formatDateRange(subject.range.startDate, subject.range.endDate),
        scopeName,
      )}
      footer={footer}
    >
      {children}
      <ListCard>
        {formatOptions.map(({ format, icon, tone }) => {
          const isSelected = format === selectedFormat;
          return (
            <Touchable
              key={format}
              role="radio"
              aria-checked={isSelected}
              disabled={download.isPending}
              onPress={() => selectFormat(format)}
            >
              <ListRow
                leading={<IconTile icon={icon} tone={tone} />}
                title={t(`register.export.formats.${format}.name`)}
                subtitle={t(`register.export.formats.${format}.description`)}
                trailing={
                  <Icon
                    icon={isSelected ? CircleCheck : Circle}
                    color={isSelected ? 'success' : 'outline'}
                    size={24}
                  />
                }
              />
            </Touchable>
          );
        })}
      </ListCard>
    </Sheet>
  );
}
