import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Column,
  LinkButton,
  OptionSheet,
  Row,
  Typography,
} from '../../../components';
import { useDisclosure } from '../../../hooks/useDisclosure';
import type { DocumentVersion } from '../../../services/documents/documentQueries';
import { formatVersionName } from '../../../services/documents/documentTitles';
import { comparisonColors } from '../../../services/viewer/comparisonColors';
import { orderComparison } from '../../../services/viewer/versions';
import { radii } from '../../../themes';
import { FloatingPanel } from '../controls/FloatingPanel';
import { useViewer } from '../ViewerContext';

interface ComparisonLegendProps {
  counterpart: DocumentVersion;
  onChange(counterpart: DocumentVersion): void;
}

export function ComparisonLegend({
  counterpart,
  onChange,
}: ComparisonLegendProps) {
  const { t } = useTranslation();
  const { version, versions } = useViewer();
  const versionSheet = useDisclosure();
  const { older, newer } = orderComparison(version, counterpart);
  const candidates = versions.filter(
    ({ versionId }) => versionId !== version.versionId,
  );

  function selectCounterpart(selectedId: string) {
    const selectedVersion = candidates.find(
      ({ versionId }) => versionId === selectedId,
    );
    onChange(selectedVersion ?? counterpart);
  }

  return (
    <FloatingPanel>
      <Row gap="md">
        <Column fills gap="xs">
          <LegendEntry change="removed" version={older} />
          <LegendEntry change="added" version={newer} />
        </Column>
        {candidates.length > 1 && (
          <LinkButton label={t('common.change')} onPress={versionSheet.open} />
        )}
      </Row>
      <OptionSheet
        isOpen={versionSheet.isOpen}
        onClose={versionSheet.close}
        title={t('viewer.compare.chooseVersion', {
          name: formatVersionName(version),
        })}
        options={candidates.map(candidate => ({
          value: candidate.versionId,
          label: formatVersionName(candidate),
          description: candidate.note ?? undefined,
        }))}
        selectedValue={counterpart.versionId}
        onSelect={selectCounterpart}
      />
    </FloatingPanel>
  );
}

function LegendEntry({
  change,
  version,
}: {
  change: 'removed' | 'added';
  version: DocumentVersion;
}) {
  const { t } = useTranslation();
  const backgroundColor = `rgb(${comparisonColors[change].join()})`;
  return (
    <Row gap="sm">
      <View style={[styles.swatch, { backgroundColor }]} />
      <Typography variant="secondaryStrong">
        {t(`viewer.compare.${change}`, { name: formatVersionName(version) })}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 14, height: 14, borderRadius: radii.full },
});
