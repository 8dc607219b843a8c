import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { SectionTitle, SegmentedControl } from '../../components';
import { preferencesChanged } from '../../redux/preferencesSlice';
import { useStoreSelector } from '../../redux/store';

const APPEARANCES = ['system', 'light', 'dark'] as const;

export function AppearanceSection() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const selectedAppearance = useStoreSelector(
    state => state.preferences.appearance,
  );
  return (
    <>
      <SectionTitle title={t('settings.sections.appearance')} />
      <SegmentedControl
        options={APPEARANCES.map(value => ({
          value,
          label: t(`settings.appearance.${value}`),
        }))}
        value={selectedAppearance}
        onChange={appearance => dispatch(preferencesChanged({ appearance }))}
      />
    </>
  );
}
