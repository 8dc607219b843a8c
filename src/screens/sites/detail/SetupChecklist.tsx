import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import {
  IconTile,
  LinkButton,
  ListCard,
  ListRow,
  SectionTitle,
  TextTile,
} from '../../../components';
import { useStackNavigation } from '../../../navigation/routes';
import type { ManagedSite } from '../../../services/sites/siteGroups';
import { useRevisionQuery } from '../../../services/sites/siteHooks';
import { useSetupProgress } from '../../../services/sites/useSetupProgress';

/** Shown until each step is done or the manager hides it. */
export function SetupChecklist({ site }: { site: ManagedSite }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const revision = useRevisionQuery(site.id).data;
  const { isCodeShared, isDismissed, dismissChecklist } = useSetupProgress(
    site.id,
  );
  if (!revision || isDismissed) {
    return null;
  }
  const siteId = site.id;
  const steps = [
    {
      name: 'notices',
      onPress: () => navigation.navigate('Notices', { siteId }),
      isDone: revision.notices.length > 0,
    },
    {
      name: 'safetyDocuments',
      onPress: () =>
        navigation.navigate('DocumentManager', { siteId, category: 'safety' }),
      isDone: revision.safetyDocuments.length > 0,
    },
    {
      name: 'code',
      onPress: () => navigation.navigate('SiteCode', { siteId }),
      isDone: isCodeShared || site.settings.hasRecords,
    },
  ] as const;
  if (steps.every(step => step.isDone)) {
    return null;
  }

  const dismissButton = (
    <LinkButton
      label={t('sites.checklist.dismiss')}
      accessibilityLabel={t('sites.checklist.dismissLabel')}
      onPress={dismissChecklist}
    />
  );
  return (
    <>
      <SectionTitle title={t('sites.checklist.title')} action={dismissButton} />
      <ListCard>
        {steps.map(({ name, onPress, isDone }, index) => (
          <ListRow
            key={name}
            title={t(`sites.checklist.${name}.title`)}
            subtitle={t(
              isDone ? 'common.done' : `sites.checklist.${name}.subtitle`,
            )}
            leading={<StepTile stepNumber={index + 1} isDone={isDone} />}
            onPress={onPress}
          />
        ))}
      </ListCard>
    </>
  );
}

function StepTile({
  stepNumber,
  isDone,
}: {
  stepNumber: number;
  isDone: boolean;
}) {
  return isDone ? (
    <IconTile icon={Check} tone="primary" shape="round" />
  ) : (
    <TextTile text={String(stepNumber)} tone="success" shape="round" />
  );
}
