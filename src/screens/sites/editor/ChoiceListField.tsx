import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Chip,
  Column,
  InlineError,
  Row,
  Typography,
} from '../../../components';
import { useDisclosure } from '../../../hooks/useDisclosure';
import type {
  SiteListField,
  SiteValues,
} from '../../../services/sites/siteForm';
import { AddChoiceSheet } from './AddChoiceSheet';

interface ChoiceListFieldProps {
  control: Control<SiteValues>;
  name: SiteListField;
}

/** A list that is picked from suggestions, to which the manager can add their own. */
export function ChoiceListField({ control, name }: ChoiceListFieldProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const addSheet = useDisclosure();
  // A deselected choice stays on offer, so that a mistaken tap loses nothing.
  const [offeredChoices, setOfferedChoices] = useState<readonly string[]>(
    t(`sites.fields.${name}.suggestions`, { returnObjects: true }),
  );
  const selectedChoices = field.value;
  const choices = [...new Set([...offeredChoices, ...selectedChoices])];

  function toggleChoice(choice: string) {
    setOfferedChoices(choices);
    field.onChange(
      selectedChoices.includes(choice)
        ? selectedChoices.filter(other => other !== choice)
        : [...selectedChoices, choice],
    );
  }

  function addChoice(text: string) {
    const choice =
      choices.find(other => other.toLowerCase() === text.toLowerCase()) ?? text;
    field.onChange([...new Set([...selectedChoices, choice])]);
  }

  return (
    <Card>
      <Column gap="xs">
        <Typography role="heading" variant="bodyStrong">
          {t(`sites.fields.${name}.label`)}
        </Typography>
        <Typography variant="secondary" color="textSecondary">
          {t(`sites.fields.${name}.hint`)}
        </Typography>
      </Column>
      <Row gap="sm" wraps>
        {choices.map(choice => (
          <Chip
            key={choice}
            role="checkbox"
            label={choice}
            isSelected={selectedChoices.includes(choice)}
            onPress={() => toggleChoice(choice)}
          />
        ))}
        <Chip
          icon={Plus}
          label={t(`sites.fields.${name}.add`)}
          onPress={addSheet.open}
        />
      </Row>
      <InlineError message={fieldState.error?.message} />
      <AddChoiceSheet
        name={name}
        isOpen={addSheet.isOpen}
        onAdd={addChoice}
        onClose={addSheet.close}
      />
    </Card>
  );
}
