import { useTranslation } from 'react-i18next';
import { OptionSheet, SelectField } from '../../../components';
import { useDisclosure } from '../../../hooks/useDisclosure';
import {
  isManagedSite,
  type ManagedSite,
} from '../../../services/sites/siteGroups';
import { useSitesQuery } from '../../../services/sites/siteHooks';

const NO_TEMPLATE = 'none';

interface TemplateFieldProps {
  template: ManagedSite | undefined;
  onSelect(template: ManagedSite | undefined): void;
}

/** Chooses a site to copy. Renders nothing for a user who manages none. */
export function TemplateField({ template, onSelect }: TemplateFieldProps) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const sites = useSitesQuery().data?.filter(isManagedSite) ?? [];
  if (sites.length === 0) {
    return null;
  }
  const options = [
    { value: NO_TEMPLATE, label: t('sites.create.noTemplate') },
    ...sites.map(site => ({
      value: site.id,
      label: site.name,
      description: site.addressText,
    })),
  ];
  return (
    <>
      <SelectField
        label={t('sites.create.template')}
        hint={t('sites.create.templateHint')}
        value={template?.name ?? t('sites.create.noTemplate')}
        isOpen={sheet.isOpen}
        onPress={sheet.open}
      />
      <OptionSheet
        title={t('sites.create.template')}
        options={options}
        selectedValue={template?.id ?? NO_TEMPLATE}
        isOpen={sheet.isOpen}
        onSelect={siteId => onSelect(sites.find(site => site.id === siteId))}
        onClose={sheet.close}
      />
    </>
  );
}
