import { yupResolver } from '@hookform/resolvers/yup';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, FormTextField, Sheet, useShowToast } from '../../components';
import { useDisclosure } from '../../hooks/useDisclosure';
import { addedPersonSchema } from '../../services/rollCalls/addedPersonSchema';
import { useRollCallActions } from '../../services/rollCalls/useRollCallDraft';
import type { Site } from '../../services/sites/siteQueries';

/** What was typed stays in the sheet until it has been added. */
export function AddPersonButton({ site }: { site: Site }) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const sheet = useDisclosure();
  const { addPerson } = useRollCallActions(site);
  const form = useForm({
    resolver: yupResolver(addedPersonSchema),
    defaultValues: { fullName: '', company: '' },
  });

  function createSubmitHandler({ isSafe }: { isSafe: boolean }) {
    return form.handleSubmit(values => {
      addPerson({ ...values, isSafe });
      showToast(t('rollCalls.add.done', { name: values.fullName }));
      form.reset();
      sheet.close();
    });
  }

  return (
    <>
      <Button
        variant="secondary"
        size="medium"
        icon={UserPlus}
        label={t('rollCalls.add.title')}
        onPress={sheet.open}
      />
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('rollCalls.add.title')}
        subtitle={t('rollCalls.add.subtitle')}
        footer={
          <>
            <Button
              label={t('rollCalls.add.asSafe')}
              onPress={createSubmitHandler({ isSafe: true })}
            />
            <Button
              variant="secondary"
              label={t('rollCalls.add.asNotSeen')}
              onPress={createSubmitHandler({ isSafe: false })}
            />
          </>
        }
      >
        <FormTextField
          control={form.control}
          name="fullName"
          label={t('rollCalls.add.fullName')}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('company')}
        />
        <FormTextField
          control={form.control}
          name="company"
          label={t('rollCalls.add.company')}
          autoCapitalize="words"
          autoComplete="off"
          enterKeyHint="done"
        />
      </Sheet>
    </>
  );
}
