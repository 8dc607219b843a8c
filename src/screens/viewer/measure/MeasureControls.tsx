import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Column,
  InlineError,
  Row,
  Typography,
  useShowToast,
} from '../../../components';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useMeasureTool } from '../../../services/viewer/useMeasureTool';
import type { ViewerPage } from '../../../services/viewer/useViewerPage';
import { FloatingPanel } from '../controls/FloatingPanel';
import { useViewer } from '../ViewerContext';
import { CalibrationSheet } from './CalibrationSheet';

export function MeasureControls({ page }: { page: ViewerPage }) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const tool = useMeasureTool(page, useViewer().version.versionId);
  const calibrationSheet = useDisclosure();
  const [isRecalibrating, setIsRecalibrating] = useState(false);

  function finishCalibration(lengthMm: number) {
    tool.calibratePage(lengthMm);
    calibrationSheet.close();
    setIsRecalibrating(false);
    showToast(t('viewer.measure.scaleSet'));
  }

  return (
    <>
      {tool.isCalibrated && !isRecalibrating ? (
        <Button
          variant="secondary"
          size="medium"
          label={t('viewer.measure.recalibrate')}
          onPress={() => setIsRecalibrating(true)}
        />
      ) : (
        <FloatingPanel>
          <Column>
            <Typography variant="bodyStrong">
              {t('viewer.measure.calibrateTitle')}
            </Typography>
            <Typography variant="secondary" color="textSecondary">
              {t('viewer.measure.calibrateMessage')}
            </Typography>
          </Column>
          {tool.isLineTooShort && (
            <InlineError message={t('viewer.measure.handlesTooClose')} />
          )}
          <Row gap="sm">
            {isRecalibrating && (
              <Button
                variant="secondary"
                size="medium"
                label={t('common.cancel')}
                onPress={() => setIsRecalibrating(false)}
              />
            )}
            <Button
              fillsRow
              size="medium"
              label={t('viewer.measure.enterLength')}
              isDisabled={tool.isLineTooShort}
              onPress={calibrationSheet.open}
            />
          </Row>
        </FloatingPanel>
      )}
      <CalibrationSheet
        isOpen={calibrationSheet.isOpen}
        unitSystem={tool.unitSystem}
        onChangeUnitSystem={tool.setUnitSystem}
        onSubmit={finishCalibration}
        onClose={calibrationSheet.close}
      />
    </>
  );
}
