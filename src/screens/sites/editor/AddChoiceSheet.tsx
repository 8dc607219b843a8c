import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, FormTextField, Sheet } from '../../../components';
import {
  choiceSchemas,
  type SiteListField,
} from '../../../services/sites/siteForm';

interface AddChoiceSheetProps {
  name: SiteListField;
  isOpen: boolean;
  onAdd(text: string): void;
  onClose(): void;
}

export function AddChoiceSheet({
  name,
  isOpen,
  onAdd,
  onClose,
}: AddChoiceSheetProps) {
  const { t } = useTranslation();
  const { control, handleSubmit, reset } = useForm({
    resolver: yupResolver(choiceSchemas[name]),
    defaultValues: { text: '' },
  });
  const submit = handleSubmit(({ text }) => {
    onAdd(text);
    onClose();
    reset();
  });
  return (
    <Sheet
      title={t(`sites.fields.${name}.add`)}
      footer={<Button label={t('sites.editor.addChoice')} onPress={submit} />}
      isOpen={isOpen}
      onClose={onClose}
    >
      <FormTextField
        autoFocus
        control={control}
        name="text"
        label={t(`sites.fields.${name}.itemLabel`)}
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
    </Sheet>
  );
}
