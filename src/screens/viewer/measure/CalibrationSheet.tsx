import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  FooterHint,
  SegmentedControl,
  Sheet,
  TextField,
} from '../../../components';
import {
  formatLength,
  parseLength,
  type UnitSystem,
} from '../../../services/viewer/lengths';

const UNIT_SYSTEMS: UnitSystem[] = ['metric', 'imperial'];

interface CalibrationSheetProps {
  isOpen: boolean;
  unitSystem: UnitSystem;
  onChangeUnitSystem(unitSystem: UnitSystem): void;
  onSubmit(lengthMm: number): void;
  onClose(): void;
}

export function CalibrationSheet({
  isOpen,
  unitSystem,
  onChangeUnitSystem,
  onSubmit,
  onClose,
}: CalibrationSheetProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [wasRefused, setWasRefused] = useState(false);
  const lengthMm = parseLength(text, unitSystem);

  function submitLength() {
    setWasRefused(lengthMm === null);
    if (lengthMm !== null) {
      onSubmit(lengthMm);
      setText('');
    }
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('viewer.measure.lengthTitle')}
      footer={
        <Button label={t('viewer.measure.setScale')} onPress={submitLength} />
      }
    >
      <TextField
        autoFocus
        label={t('viewer.measure.lengthLabel')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitLength}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        hint={
          lengthMm === null
            ? t(`viewer.measure.${unitSystem}.hint`)
            : t('viewer.measure.readAs', {
                length: formatLength(lengthMm, unitSystem),
              })
        }
        error={
          wasRefused && lengthMm === null
            ? t(`viewer.measure.${unitSystem}.invalid`)
            : undefined
        }
      />
      <SegmentedControl
        options={UNIT_SYSTEMS.map(value => ({
          value,
          label: t(`viewer.measure.${value}.name`),
        }))}
        value={unitSystem}
        onChange={onChangeUnitSystem}
      />
      <FooterHint text={t('viewer.measure.caution')} />
    </Sheet>
  );
}
