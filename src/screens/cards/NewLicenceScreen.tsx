import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, Row, ScreenHeader, TextField } from '../../components';
import { limits } from '../../services/api/limits.generated';
import { useSavedCards } from '../../services/cards/cardHooks';
import { findCardOfType } from '../../services/cards/cardTypes';
import { findValidationError } from '../../services/forms/findValidationError';
import { buildTextSchema } from '../../services/forms/textSchema';
import { useSitesQuery } from '../../services/sites/siteHooks';
import { matchesSearch } from '../../utils/text';
import { SaveCardForm } from './SaveCardForm';

const MAX_SUGGESTION_COUNT = 4;

const nameSchema = buildTextSchema(limits.nameLength);

export function NewLicenceScreen() {
  const { t } = useTranslation();
  // The list is read once, or the licence would conflict with itself as soon as it is saved.
  const [savedCards] = useState(useSavedCards());
  const sites = useSitesQuery().data ?? [];
  const [name, setName] = useState('');
  const licenceType = name.trim();

  const nameError = findCardOfType(savedCards, licenceType)
    ? t('cards.editor.nameTaken')
    : findValidationError(nameSchema, name);
  const knownTypes = new Set(sites.flatMap(site => site.requiredLicenceTypes));
  const suggestions = [...knownTypes]
    .filter(
      type =>
        type !== licenceType &&
        matchesSearch(licenceType, type) &&
        !findCardOfType(savedCards, type),
    )
    .slice(0, MAX_SUGGESTION_COUNT);

  return (
    <SaveCardForm
      header={<ScreenHeader title={t('cards.list.addLicence')} />}
      licenceType={licenceType}
      isLicenceTypeEdited={licenceType !== ''}
      licenceTypeError={licenceType ? nameError : t('cards.editor.nameMissing')}
    >
      <TextField
        label={t('cards.editor.licenceName')}
        hint={t('cards.editor.licenceNameHint')}
        value={name}
        error={nameError}
        autoCapitalize="sentences"
        enterKeyHint="done"
        onChangeText={setName}
      />
      {suggestions.length > 0 && (
        <Row gap="sm" wraps>
          {suggestions.map(type => (
            <Chip key={type} label={type} onPress={() => setName(type)} />
          ))}
        </Row>
      )}
    </SaveCardForm>
  );
}
