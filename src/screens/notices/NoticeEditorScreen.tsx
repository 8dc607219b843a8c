import Pin from 'lucide-react-native/icons/pin';
import Trash from 'lucide-react-native/icons/trash';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  FormTextField,
  IconButton,
  IconTile,
  InlineError,
  ListCard,
  Screen,
  ScreenHeader,
  SwitchRow,
  useShowToast,
} from '../../components';
import { useDisclosure } from '../../hooks/useDisclosure';
import { limits } from '../../services/api/limits.generated';
import { useDeleteNotice } from '../../services/notices/noticeHooks';
import { DiscardEditsGuard } from '../common/DiscardEditsGuard';
import { useLeaveWhenSaved } from '../common/useLeaveWhenSaved';
import { ConfirmMutationSheet } from '../common/ConfirmMutationSheet';
import {
  withManagedSite,
  type ManagedSiteScreenProps,
} from '../common/withManagedSite';
import { NoticeConflictBanner } from './NoticeConflictBanner';
import { useNoticeForm } from './useNoticeForm';

export const NoticeEditorScreen = withManagedSite(NoticeEditor);

function NoticeEditor({
  site,
  route,
  navigation,
}: ManagedSiteScreenProps<'NoticeEditor'>) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { noticeId } = route.params;
  const { form, latestNotice, hasConflict, isSaving, isSaved, submit } =
    useNoticeForm(site.id, noticeId);
  const { control, formState } = form;
  const pinnedField = useController({ control, name: 'pinned' }).field;
  const deleteNotice = useDeleteNotice(site.id);
  const deleteSheet = useDisclosure();
  useLeaveWhenSaved(isSaved, t('notices.form.saved'));

  const header = (
    <ScreenHeader
      backKind="close"
      title={t(noticeId ? 'notices.form.editTitle' : 'notices.form.addTitle')}
      subtitle={site.name}
      action={
        latestNotice && (
          <IconButton
            icon={Trash}
            accessibilityLabel={t('notices.delete.open')}
            onPress={deleteSheet.open}
          />
        )
      }
    />
  );
  const footer = (
    <>
      <InlineError message={formState.errors.root?.message} />
      <Button label={t('common.save')} isLoading={isSaving} onPress={submit} />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      {hasConflict && <NoticeConflictBanner latestNotice={latestNotice} />}
      <FormTextField
        multiline
        autoFocus={!noticeId}
        control={control}
        name="text"
        label={t('notices.form.text')}
        placeholder={t('notices.form.placeholder')}
        characterLimit={limits.noticeLength}
      />
      <ListCard>
        <SwitchRow
          title={t('notices.form.pinned')}
          subtitle={t('notices.form.pinnedHint')}
          leading={<IconTile icon={Pin} tone="warning" />}
          isOn={pinnedField.value}
          onChange={pinnedField.onChange}
        />
      </ListCard>
      <ConfirmMutationSheet
        isDestructive
        disclosure={deleteSheet}
        title={t('notices.delete.title')}
        subtitle={latestNotice?.text}
        message={t('notices.delete.message')}
        confirmLabel={t('common.delete')}
        mutation={deleteNotice}
        variables={latestNotice}
        onDone={() => {
          showToast(t('notices.delete.done'));
          navigation.goBack();
        }}
      />
      <DiscardEditsGuard
        hasUnsavedEdits={
          formState.isDirty && !isSaved && !deleteNotice.isSuccess
        }
      />
    </Screen>
  );
}
