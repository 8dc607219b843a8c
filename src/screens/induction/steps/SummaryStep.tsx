import type { LucideIcon } from 'lucide-react-native';
import FileText from 'lucide-react-native/icons/file-text';
import Megaphone from 'lucide-react-native/icons/megaphone';
import PenLine from 'lucide-react-native/icons/pen-line';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Avatar,
  Button,
  IconTile,
  InlineError,
  ListCard,
  ListRow,
} from '../../../components';
import { useStackNavigation } from '../../../navigation/routes';
import {
  findCardError,
  type CardInput,
} from '../../../services/cards/cardInput';
import { getCardTitle } from '../../../services/cards/cardTypes';
import { findStepError } from '../../../services/induction/inductionAnswers';
import type { InductionStep } from '../../../services/induction/inductionDrafts';
import { useProfile } from '../../../services/profile/profileHooks';
import { createThemedStyles, radii } from '../../../themes';
import { joinDetails } from '../../../utils/text';
import { CardRow } from '../../cards/CardRow';
import { useInduction } from '../InductionContext';
import { SignatureImage } from './SignatureImage';
import { StepScreen } from './StepScreen';
import { useStepNavigation } from './useStepNavigation';
import { useSubmitInduction } from './useSubmitInduction';

export function SummaryStep() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { fullName, company, trade } = useProfile();
  const { validateAndSubmit, isSubmitting, error } = useSubmitInduction();
  const footer = (
    <>
      <InlineError message={error} />
      <Button
        label={t('induction.summary.submit')}
        isLoading={isSubmitting}
        onPress={validateAndSubmit}
      />
    </>
  );
  return (
    <StepScreen
      title={t('induction.summary.title')}
      description={t('induction.summary.description')}
      footer={footer}
    >
      <ListCard>
        <ListRow
          leading={<Avatar name={fullName} tone="success" />}
          title={fullName}
          subtitle={joinDetails(company, trade)}
          onPress={() => navigation.navigate('EditProfile')}
        />
      </ListCard>
      <AnswerList />
    </StepScreen>
  );
}

function AnswerList() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { revision, openedDocumentIds, safetyCard, licences, signature } =
    useInduction().answers;
  const noticeCount = revision.notices.length;
  const documentCount = revision.safetyDocuments.length;
  const rulesText = t('induction.summary.rulesTicked', { count: noticeCount });
  const documentsText = t('induction.summary.documentsOpened', {
    openedCount: openedDocumentIds.length,
    total: documentCount,
  });
  return (
    <>
      <ListCard>
        <StepRow
          step="rules"
          icon={Megaphone}
          title={t('induction.summary.rules')}
          subtitle={noticeCount > 0 ? rulesText : t('induction.summary.none')}
        />
        <StepRow
          step="documents"
          icon={FileText}
          title={t('induction.documents.title')}
          subtitle={
            documentCount > 0 ? documentsText : t('induction.summary.none')
          }
        />
      </ListCard>
      <ListCard>
        <DraftCardRow step="safetyCard" card={safetyCard} />
        {licences.map(licence => (
          <DraftCardRow
            key={licence.licenceType}
            step="licences"
            card={licence}
          />
        ))}
      </ListCard>
      <ListCard>
        <StepRow
          step="signature"
          icon={PenLine}
          title={t('induction.summary.signature')}
        >
          <View style={styles.signature}>
            {signature && <SignatureImage path={signature.path} />}
          </View>
        </StepRow>
      </ListCard>
    </>
  );
}

interface StepRowProps {
  step: InductionStep;
  icon: LucideIcon;
  title: string;
  subtitle?: string;
}

function StepRow({
  step,
  icon,
  title,
  subtitle,
  children,
}: PropsWithChildren<StepRowProps>) {
  const { answers } = useInduction();
  const { reviewStep } = useStepNavigation();
  return findStepError(step, answers) ? (
    <UnfinishedRow step={step} title={title} />
  ) : (
    <ListRow
      leading={<IconTile icon={icon} tone="success" />}
      title={title}
      subtitle={subtitle}
      trailing={children}
      onPress={() => reviewStep(step)}
    />
  );
}

function DraftCardRow({
  step,
  card,
}: {
  step: InductionStep;
  card: CardInput;
}) {
  const { site } = useInduction();
  const { reviewStep } = useStepNavigation();
  return findCardError(card) ? (
    <UnfinishedRow step={step} title={getCardTitle(card.licenceType)} />
  ) : (
    <CardRow
      card={card}
      timeZone={site.timeZone}
      onPress={() => reviewStep(step)}
    />
  );
}

/** A step that was left half edited, or whose requirements changed after it was completed. */
function UnfinishedRow({ step, title }: Pick<StepRowProps, 'step' | 'title'>) {
  const { t } = useTranslation();
  const { reviewStep } = useStepNavigation();
  return (
    <ListRow
      leading={<IconTile icon={TriangleAlert} tone="warning" />}
      title={title}
      subtitle={t('induction.summary.unfinished')}
      onPress={() => reviewStep(step)}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  signature: {
    width: 72,
    height: 56,
    overflow: 'hidden',
    borderRadius: radii.input,
    backgroundColor: colors.paper,
  },
}));
