import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader, useShowToast } from '../../../components';
import type { ScreenProps } from '../../../navigation/routes';
import { SiteFields } from './SiteFields';
import { SiteFormScreen } from './SiteFormScreen';
import { TemplateField } from './TemplateField';
import { useNewSiteForm } from './useNewSiteForm';

export function NewSiteScreen({ navigation }: ScreenProps<'NewSite'>) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { siteId, template, selectTemplate, ...formProps } = useNewSiteForm();

  useEffect(() => {
    if (formProps.isSaved) {
      showToast(t('sites.create.done'));
      // Going back from the code then leads to the site's set-up checklist.
      navigation.replace('SiteDetail', { siteId });
      navigation.navigate('SiteCode', { siteId });
    }
  }, [formProps.isSaved, siteId, navigation, showToast, t]);

  return (
    <SiteFormScreen
      {...formProps}
      header={<ScreenHeader backKind="close" title={t('sites.newSite')} />}
      submitLabel={t('sites.create.submit')}
    >
      <TemplateField template={template} onSelect={selectTemplate} />
      <SiteFields form={formProps.form} />
    </SiteFormScreen>
  );
}
