import { useMemo } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { OptionSheet, SelectField } from '../../../components';
import { useDevice } from '../../../device';
import { useDisclosure } from '../../../hooks/useDisclosure';
import type { SiteValues } from '../../../services/sites/siteForm';
import {
  getTimeZoneArea,
  getTimeZoneCity,
  listTimeZones,
} from '../../../services/sites/timeZones';

export function TimeZoneField({ control }: { control: Control<SiteValues> }) {
  const { t } = useTranslation();
  const { locale } = useDevice();
  const { field, fieldState } = useController({ control, name: 'timeZone' });
  const sheet = useDisclosure();
  const options = useMemo(
    () =>
      listTimeZones(locale.getTimeZone()).map(timeZone => ({
        value: timeZone,
        label: getTimeZoneCity(timeZone),
        description: getTimeZoneArea(timeZone),
      })),
    [locale],
  );
  return (
    <>
      <SelectField
        label={t('sites.fields.timeZone.label')}
        hint={t('sites.fields.timeZone.hint')}
        error={fieldState.error?.message}
        value={getTimeZoneCity(field.value)}
        isOpen={sheet.isOpen}
        onPress={sheet.open}
      />
      <OptionSheet
        title={t('sites.fields.timeZone.label')}
        searchLabel={t('sites.fields.timeZone.search')}
        options={options}
        selectedValue={field.value}
        isOpen={sheet.isOpen}
        onSelect={field.onChange}
        onClose={sheet.close}
      />
    </>
  );
}
