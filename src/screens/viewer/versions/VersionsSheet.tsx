import CloudOff from 'lucide-react-native/icons/cloud-off';
import Layers from 'lucide-react-native/icons/layers';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Column, Divider, Sheet } from '../../../components';
import type { DocumentVersion } from '../../../services/documents/documentQueries';
import { formatVersionName } from '../../../services/documents/documentTitles';
import {
  findDefaultCounterpart,
  orderComparison,
} from '../../../services/viewer/versions';
import { useViewer } from '../ViewerContext';
import { VersionRow } from './VersionRow';

interface VersionsSheetProps {
  isOpen: boolean;
  onClose(): void;
  onCompare(counterpart: DocumentVersion): void;
}

export function VersionsSheet({
  isOpen,
  onClose,
  onCompare,
}: VersionsSheetProps) {
  const { t } = useTranslation();
  const { document, version, currentVersion, versions, openVersion } =
    useViewer();
  const defaultCounterpart = findDefaultCounterpart(version, versions);

  function renderCompareButton(counterpart: DocumentVersion) {
    const { older, newer } = orderComparison(version, counterpart);
    return (
      <Button
        variant="secondary"
        icon={Layers}
        label={t('viewer.versions.compare', {
          older: formatVersionName(older),
          newer: formatVersionName(newer),
        })}
        onPress={() => {
          onCompare(counterpart);
          onClose();
        }}
      />
    );
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('viewer.versions.title')}
      subtitle={document.title}
      footer={defaultCounterpart && renderCompareButton(defaultCounterpart)}
    >
      <Column>
        {versions.map((listedVersion, index) => (
          <Fragment key={listedVersion.versionId}>
            {index > 0 && <Divider />}
            <VersionRow
              version={listedVersion}
              onPress={() => {
                openVersion(listedVersion);
                onClose();
              }}
            />
          </Fragment>
        ))}
      </Column>
      {versions.length < currentVersion.version && (
        <Banner
          tone="info"
          icon={CloudOff}
          message={t('viewer.versions.incomplete')}
        />
      )}
    </Sheet>
  );
}
