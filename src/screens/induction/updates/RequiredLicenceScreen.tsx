import { useTranslation } from 'react-i18next';
import {
  Button,
  FooterHint,
  InlineError,
  PageTitle,
  Screen,
  ScreenHeader,
} from '../../../components';
import { describeError } from '../../../services/api/describeError';
import { useSavedCards } from '../../../services/cards/cardHooks';
import { findCardError, resolveCard } from '../../../services/cards/cardInput';
import { useSession } from '../../../services/session/SessionContext';
import { CardFields, PrefillBanner } from '../../cards/CardFields';
import { CardFormExit } from '../../cards/CardFormExit';
import { useCardEdits } from '../../cards/useCardEdits';
import { useSendCard } from '../../cards/useSendCard';
import { withSite, type SiteScreenProps } from '../../common/withSite';

export const RequiredLicenceScreen = withSite(RequiredLicenceForm);

function RequiredLicenceForm({
  site,
  route,
}: SiteScreenProps<'RequiredLicence'>) {
  const { t } = useTranslation();
  const { directories } = useSession();
  const { licenceType } = route.params;
  const { edits, hasEdits, addEdits } = useCardEdits();
  const card = resolveCard(licenceType, useSavedCards(), edits);
  const sendCard = useSendCard(card);
  const disabledReason = findCardError(card);

  const footer = (
    <>
      <InlineError message={describeError(sendCard.error)} />
      {disabledReason ? <FooterHint text={disabledReason} /> : null}
      <Button
        label={t('induction.updates.sendLicence')}
        isDisabled={disabledReason !== undefined}
        isLoading={sendCard.isPending}
        onPress={() => sendCard.mutate([site])}
      />
    </>
  );
  return (
    <Screen header={<ScreenHeader title={site.name} />} footer={footer}>
      <PageTitle
        title={licenceType}
        description={t('induction.updates.licenceDescription')}
      />
      <PrefillBanner card={card} timeZone={site.timeZone} />
      <CardFields
        card={card}
        timeZone={site.timeZone}
        photoDirectory={directories.temporary}
        onEdit={addEdits}
      />
      <CardFormExit hasEdits={hasEdits} isFinished={sendCard.isSuccess} />
    </Screen>
  );
}
