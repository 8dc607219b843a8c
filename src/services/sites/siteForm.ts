import * as yup from 'yup';
import { i18n } from '../../i18n';
import { limits } from '../api/limits.generated';
import type { Schemas } from '../api/types';
import { emailSchema } from '../auth/contacts';
import { buildTextSchema } from '../forms/textSchema';
import type { ManagedSite } from './siteGroups';

export type SiteValues = Schemas['SiteDetails'];
type SiteField = keyof SiteValues;
export type SiteListField = 'requiredLicenceTypes' | 'reasonPresets';

export interface SiteChange {
  field: SiteField;
  value: SiteValues[SiteField];
}

function buildListSchema(limit: number) {
  return yup
    .array(yup.string().defined())
    .defined()
    .max(limit, i18n.t('errors.api.too_many', { limit }));
}

function buildChoiceSchema(maxLength: number) {
  return yup.object({
    text: buildTextSchema(maxLength).required(i18n.t('errors.api.required')),
  });
}

/** The form that adds one item to each list. */
export const choiceSchemas = {
  requiredLicenceTypes: buildChoiceSchema(limits.nameLength),
  reasonPresets: buildChoiceSchema(limits.reasonLength),
};

export const siteSchema: yup.ObjectSchema<SiteValues> = yup.object({
  name: buildTextSchema(limits.nameLength).required(
    i18n.t('sites.fields.name.required'),
  ),
  addressText: buildTextSchema(limits.addressLength).required(
    i18n.t('sites.fields.addressText.required'),
  ),
  reportEmail: emailSchema,
  timeZone: yup.string().required(),
  requiredLicenceTypes: buildListSchema(limits.licenceTypesPerSite),
  reasonPresets: buildListSchema(limits.reasonPresetsPerSite),
});

export function toSiteValues(site: ManagedSite): SiteValues {
  return {
    name: site.name,
    addressText: site.addressText,
    reportEmail: site.settings.reportEmail ?? '',
    timeZone: site.timeZone,
    requiredLicenceTypes: site.requiredLicenceTypes,
    reasonPresets: site.reasonPresets,
  };
}

export function listSiteChanges(
  base: SiteValues,
  edited: SiteValues,
): SiteChange[] {
  const fields = Object.keys(base) as SiteField[];
  return fields
    .filter(
      field => JSON.stringify(base[field]) !== JSON.stringify(edited[field]),
    )
    .map(field => ({ field, value: edited[field] }));
}

/** A three-way merge. Where both sides changed a text field, `local` wins. */
export function mergeSiteValues(
  base: SiteValues,
  local: SiteValues,
  remote: SiteValues,
): SiteValues {
  const mergeText = (field: Exclude<SiteField, SiteListField>) =>
    local[field] === base[field] ? remote[field] : local[field];

  function mergeList(field: SiteListField) {
    const isRemoved = (item: string) =>
      base[field].includes(item) &&
      !(local[field].includes(item) && remote[field].includes(item));
    const items = new Set([...remote[field], ...local[field]]);
    return [...items].filter(item => !isRemoved(item));
  }

  return {
    name: mergeText('name'),
    addressText: mergeText('addressText'),
    reportEmail: mergeText('reportEmail'),
    timeZone: mergeText('timeZone'),
    requiredLicenceTypes: mergeList('requiredLicenceTypes'),
    reasonPresets: mergeList('reasonPresets'),
  };
}
