import { formatDate } from '@hourwell/domain/format';
import { holidayBatchSchema } from '@hourwell/domain/holidays/schemas';
import { useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { FormPage } from '../../../components/form/FormPage';
import { FormSearchSelect } from '../../../components/form/FormSearchSelect';
import { ListItem } from '../../../components/ListItem';
import { ListSection } from '../../../components/ListSection';
import { OptionItem } from '../../../components/OptionItem';
import { QueryView } from '../../../components/QueryView';
import { YearStepper } from '../../../components/YearStepper';
import { useApiForm } from '../../../hooks/useApiForm';
import {
  useAddHolidays,
  useHolidayCountries,
  useHolidayRegions,
  useHolidaySuggestions,
} from '../../../queries/holidays';
import { useViewer } from '../../../queries/viewer';
import { showToast } from '../../../utils/toast';

function listAreaOptions(areas) {
  return areas.map(({ code, name }) => ({ value: code, label: name }));
}

/** Holds the chosen country and region. A region of another country counts as none. */
function useAreaSelection() {
  const areaForm = useForm({ defaultValues: { country: null, region: null } });
  const { country, region } = useWatch({ control: areaForm.control });
  const regions = useHolidayRegions(country).data?.items ?? [];
  return { areaForm, regions, country, region: regions.find(({ code }) => code === region)?.code };
}

export function PublicHolidaysScreen({ navigation }) {
  const { t } = useTranslation();
  const [year, setYear] = useState(useViewer().today.slice(0, 4));
  const countriesQuery = useHolidayCountries();
  const { areaForm, regions, country, region } = useAreaSelection();
  const suggestionsQuery = useHolidaySuggestions({ country, region, year });

  function buildInput({ excludedDates }) {
    const isSelected = ({ date, isAdded }) => !isAdded && !excludedDates.includes(date);
    return { holidays: suggestionsQuery.data?.items.filter(isSelected) ?? [] };
  }

  const form = useApiForm({
    schema: holidayBatchSchema,
    defaultValues: { excludedDates: [] },
    buildInput,
    mutation: useAddHolidays(),
    onSuccess({ items }) {
      showToast(t('leave.holidays.added', { count: items.length }));
      navigation.goBack();
    },
  });
  const count = buildInput(useWatch({ control: form.control })).holidays.length;
  const emptyReason = t(country ? 'leave.holidays.noneSelected' : 'leave.holidays.noCountry');

  return (
    <FormPage
      form={form}
      submitLabel={t('leave.holidays.submit', { count })}
      blockedReason={count === 0 ? emptyReason : undefined}
    >
      <QueryView query={countriesQuery}>
        {({ items }) => (
          <FormSearchSelect
            form={areaForm}
            name="country"
            label={t('leave.holidays.country')}
            options={listAreaOptions(items)}
          />
        )}
      </QueryView>
      {regions.length > 0 ? (
        <FormSearchSelect
          form={areaForm}
          name="region"
          label={t('leave.holidays.region')}
          options={listAreaOptions(regions)}
          noneLabel={t('leave.holidays.wholeCountry')}
        />
      ) : null}
      {country ? (
        <>
          <YearStepper year={year} onChange={setYear} />
          <QueryView query={suggestionsQuery}>
            {({ items }) => <SuggestionList form={form} suggestions={items} />}
          </QueryView>
        </>
      ) : null}
      <AppText variant="caption">{t('leave.holidays.credit')}</AppText>
    </FormPage>
  );
}

function SuggestionList({ form, suggestions }) {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'excludedDates' });

  function toggleDate(date) {
    const otherDates = field.value.filter(excludedDate => excludedDate !== date);
    field.onChange(field.value.includes(date) ? otherDates : [...otherDates, date]);
  }

  return (
    <ListSection>
      {suggestions.map(({ date, name, isAdded }) => {
        const itemProps = { title: name, description: formatDate(date) };
        return isAdded ? (
          <ListItem key={date} {...itemProps} tone="neutral" value={t('leave.holidays.isAdded')} />
        ) : (
          <OptionItem
            key={date}
            {...itemProps}
            role="checkbox"
            isSelected={!field.value.includes(date)}
            onPress={() => toggleDate(date)}
          />
        );
      })}
    </ListSection>
  );
}
