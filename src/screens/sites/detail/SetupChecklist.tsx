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
  const steps = [
    { name: 'notices', route: 'Notices', isDone: revision.notices.length > 0 },
    {
      name: 'safetyDocuments',
      route: 'DocumentManager',
      isDone: revision.safetyDocuments.length > 0,
    },
    {
      name: 'code',
      route: 'SiteCode',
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
        {steps.map(({ name, route, isDone }, index) => (
          <ListRow
            key={name}
            title={t(`sites.checklist.${name}.title`)}
            subtitle={t(
              isDone ? 'common.done' : `sites.checklist.${name}.subtitle`,
            )}
            leading={<StepTile stepNumber={index + 1} isDone={isDone} />}
            onPress={() => navigation.navigate(route, { siteId: site.id })}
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
