import {
  RATE_PERIODS,
  convertToYearlyRate,
  convertToMonthlyRate,
} from '@hourwell/domain/leave/rates';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FilterTabs } from '../../../components/FilterTabs';
import { FormNumberInput } from '../../../components/form/FormNumberInput';
import { describeRate } from '../../employee/balances/balanceText';

// The field has the API's name so that it receives the API's errors. It holds days per `ratePeriod`.
const RATE_FIELD = 'accrualDaysPerMonth';

/** Returns the form values for a monthly rate or null. It is per year unless that would round it. */
export function getRateValues(monthlyRate) {
  if (monthlyRate === null) {
    return { ratePeriod: 'year', [RATE_FIELD]: null };
  }
  const yearlyRate = convertToYearlyRate(monthlyRate);
  return convertToMonthlyRate(yearlyRate, 'year') === monthlyRate
    ? { ratePeriod: 'year', [RATE_FIELD]: yearlyRate }
    : { ratePeriod: 'month', [RATE_FIELD]: monthlyRate };
}

/** Converts form values that include those of `getRateValues` to the API's input. */
export function buildRateInput({ ratePeriod, [RATE_FIELD]: days, ...values }) {
  return { ...values, [RATE_FIELD]: days ? convertToMonthlyRate(days, ratePeriod) : days };
}

/** A rate that is typed per year or per month. `emptyHint` is shown while there is no rate. */
export function FormRateInput({ form, emptyHint }) {
  const { t } = useTranslation();
  const { field: periodField } = useController({ control: form.control, name: 'ratePeriod' });
  const days = useWatch({ control: form.control, name: RATE_FIELD });
  const period = periodField.value;

  return (
    <>
      <FilterTabs
        options={RATE_PERIODS.map(value => ({ value, label: t(`leave.ratePeriods.${value}`) }))}
        value={period}
        onChange={periodField.onChange}
      />
      <FormNumberInput
        form={form}
        name={RATE_FIELD}
        label={t(`leave.rateLabels.${period}`)}
        hint={days > 0 ? describeRate(t, convertToMonthlyRate(days, period)) : emptyHint}
      />
    </>
  );
}
