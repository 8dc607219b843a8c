import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Chip,
  Field,
  OptionSheet,
  Row,
  SelectField,
  Sheet,
  SkeletonList,
} from '../../../components';
import {
  emptyCriteria,
  getPersonKey,
  statusFilters,
  type StatusFilter,
} from '../../../services/register/historyFilter';
import {
  useHistorySummaryQuery,
  type HistoryFilterState,
  type HistorySummary,
} from '../../../services/register/historyHooks';
import { joinDetails } from '../../../utils/text';
import { QueryContent } from '../../common/QueryContent';

/** The value of the option that removes a filter. No name or id is empty. */
const UNFILTERED = '';

type PickerName = 'person' | 'company';

interface FilterSheetProps extends HistoryFilterState {
  isOpen: boolean;
  onClose(): void;
}

/** The Filters sheet, and the person and company pickers that open once it has closed. */
export function FilterSheets({
  isOpen,
  onClose,
  ...filterState
}: FilterSheetProps) {
  const { t } = useTranslation();
  const { filter, changeFilter } = filterState;
  const optionsQuery = useHistorySummaryQuery({ ...filter, ...emptyCriteria });
  const [openPicker, setOpenPicker] = useState<PickerName | null>(null);
  const requestedPicker = useRef<PickerName | null>(null);

  function requestPicker(name: PickerName) {
    requestedPicker.current = name;
    onClose();
  }

  function openRequestedPicker() {
    setOpenPicker(requestedPicker.current);
    requestedPicker.current = null;
  }

  function selectStatus(status: StatusFilter | null) {
    changeFilter({ status });
    onClose();
  }

  const pickerProps = {
    ...filterState,
    summary: optionsQuery.data,
    onClose: () => setOpenPicker(null),
  };
  return (
    <>
      <Sheet
        isOpen={isOpen}
        onClose={onClose}
        onClosed={openRequestedPicker}
        title={t('register.filters.title')}
      >
        <QueryContent
          query={optionsQuery}
          errorTitle={t('register.filters.loadFailed')}
          skeleton={<SkeletonList rowCount={2} />}
          showsDataAge={false}
        >
          {() => (
            <>
              <SelectField
                label={t('register.filters.person')}
                value={
                  filter.person?.fullName ?? t('register.filters.everyone')
                }
                onPress={() => requestPicker('person')}
              />
              <SelectField
                label={t('register.filters.company')}
                value={filter.company ?? t('register.filters.allCompanies')}
                onPress={() => requestPicker('company')}
              />
            </>
          )}
        </QueryContent>
        <Field label={t('register.filters.status')}>
          <Row role="radiogroup" gap="sm" wraps>
            {[null, ...statusFilters].map(status => (
              <Chip
                key={status}
                role="radio"
                label={t(`register.statuses.${status ?? 'any'}`)}
                isSelected={status === filter.status}
                onPress={() => selectStatus(status)}
              />
            ))}
          </Row>
        </Field>
      </Sheet>
      <PersonPicker {...pickerProps} isOpen={openPicker === 'person'} />
      <CompanyPicker {...pickerProps} isOpen={openPicker === 'company'} />
    </>
  );
}

type PickerProps = FilterSheetProps & { summary: HistorySummary | undefined };

function PersonPicker({
  isOpen,
  onClose,
  summary,
  filter,
  changeFilter,
}: PickerProps) {
  const { t } = useTranslation();
  const people = summary?.people ?? [];
  const options = people.map(person => ({
    value: getPersonKey(person),
    label: person.fullName,
    description: joinDetails(
      person.company,
      person.userId === null && t('register.visitorSuffix'),
    ),
  }));
  return (
    <OptionSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('register.filters.person')}
      searchLabel={t('register.board.search')}
      options={[
        { value: UNFILTERED, label: t('register.filters.everyone') },
        ...options,
      ]}
      selectedValue={filter.person ? getPersonKey(filter.person) : UNFILTERED}
      onSelect={key =>
        changeFilter({
          person: people.find(person => getPersonKey(person) === key) ?? null,
        })
      }
    />
  );
}

function CompanyPicker({
  isOpen,
  onClose,
  summary,
  filter,
  changeFilter,
}: PickerProps) {
  const { t } = useTranslation();
  const options = (summary?.companies ?? []).map(({ company, totals }) => ({
    value: company,
    label: company,
    description: t('register.visitCount', { count: totals.attendanceCount }),
  }));
  return (
    <OptionSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('register.filters.company')}
      searchLabel={t('register.filters.searchCompanies')}
      options={[
        { value: UNFILTERED, label: t('register.filters.allCompanies') },
        ...options,
      ]}
      selectedValue={filter.company ?? UNFILTERED}
      onSelect={company =>
        changeFilter({ company: company === UNFILTERED ? null : company })
      }
    />
  );
}
