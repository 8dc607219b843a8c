import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useTranslation } from 'react-i18next';
import { Column, EmptyState, SectionTitle } from '../../../components';
import type { ResolvedCard } from '../../../services/cards/cardInput';
import { getCardTitle } from '../../../services/cards/cardTypes';
import { editDraftCard } from '../../../services/induction/draftEdits';
import { getDraftDirectory } from '../../../services/induction/inductionDrafts';
import { useSession } from '../../../services/session/SessionContext';
import { CardFields, PrefillBanner } from '../../cards/CardFields';
import { useInduction } from '../InductionContext';
import { StepScreen } from './StepScreen';

export function SafetyCardStep() {
  const { t } = useTranslation();
  const { safetyCard } = useInduction().answers;
  return (
    <StepScreen title={t('induction.safetyCard.title')}>
      <DraftCardFields card={safetyCard} />
    </StepScreen>
  );
}

export function LicencesStep() {
  const { t } = useTranslation();
  const { licences } = useInduction().answers;
  if (licences.length === 0) {
    return (
      <StepScreen title={t('induction.licences.title')}>
        <EmptyState
          icon={BadgeCheck}
          title={t('induction.licences.emptyTitle')}
          message={t('induction.licences.emptyMessage')}
        />
      </StepScreen>
    );
  }
  return (
    <StepScreen
      title={t('induction.licences.title')}
      description={t('induction.licences.description', {
        count: licences.length,
      })}
    >
      {licences.map(licence => {
        const title = getCardTitle(licence.licenceType);
        return (
          <Column key={title} role="group" aria-label={title} gap="md">
            <SectionTitle title={title} />
            <DraftCardFields card={licence} />
          </Column>
        );
      })}
    </StepScreen>
  );
}

function DraftCardFields({ card }: { card: ResolvedCard }) {
  const session = useSession();
  const { site } = useInduction();
  return (
    <>
      <PrefillBanner card={card} timeZone={site.timeZone} />
      <CardFields
        card={card}
        timeZone={site.timeZone}
        photoDirectory={getDraftDirectory(session, site.id)}
        onEdit={edits =>
          editDraftCard(session, site.id, card.licenceType, edits)
        }
      />
    </>
  );
}
