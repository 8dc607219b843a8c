import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkButton, TextField } from '../../../components';

interface GoToPageFieldProps {
  pageCount: number;
  onSubmit(pageIndex: number): void;
}

export function GoToPageField({ pageCount, onSubmit }: GoToPageFieldProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function submitPage() {
    const pageNumber = Number(text);
    if (
      Number.isInteger(pageNumber) &&
      pageNumber >= 1 &&
      pageNumber <= pageCount
    ) {
      onSubmit(pageNumber - 1);
    } else {
      setError(t('viewer.pages.invalidPage', { pageCount }));
    }
  }

  return (
    <TextField
      isLabelHidden
      label={t('viewer.pages.goToPage')}
      placeholder={t('viewer.pages.goToPage')}
      value={text}
      error={error}
      onChangeText={newText => {
        setText(newText);
        setError(undefined);
      }}
      onSubmitEditing={submitPage}
      inputMode="numeric"
      enterKeyHint="go"
      trailing={
        <LinkButton label={t('viewer.pages.go')} onPress={submitPage} />
      }
    />
  );
}
