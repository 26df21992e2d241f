import { orgCreationSchema } from '@hourwell/domain/orgs/schemas';
import { listWeekdays } from '@hourwell/domain/weekdays';
import timeZoneNames from '@vvo/tzdb/time-zones-names.json';
import { data as currencies } from 'currency-codes';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FormPage } from '../../components/form/FormPage';
import { FormSearchSelect } from '../../components/form/FormSearchSelect';
import { FormSelect } from '../../components/form/FormSelect';
import { FormTextInput } from '../../components/form/FormTextInput';
import { useApiForm } from '../../hooks/useApiForm';
import { useCreateOrg } from '../../queries/auth';
import { useAdapters } from '../../stores/device';
import { getZoneCity } from '../../utils/timeZones';

const CURRENCY_OPTIONS = currencies.map(({ code, currency }) => ({
  value: code,
  label: `${currency} (${code})`,
}));

/** Includes `deviceTimezone`, which can be an alias that the canonical list lacks. */
function listTimeZoneOptions(deviceTimezone) {
  const names = [...new Set([deviceTimezone, ...timeZoneNames])];
  return names.map(name => ({
    value: name,
    label: getZoneCity(name),
    description: name.split('/')[0],
  }));
}

export function CreateOrgScreen() {
  const { t } = useTranslation();
  const { timezone, currency, weekStart } = useAdapters().device;
  const timeZoneOptions = useMemo(() => listTimeZoneOptions(timezone), [timezone]);
  const form = useApiForm({
    schema: orgCreationSchema,
    defaultValues: { name: '', fullName: '', timezone, currency, weekStart },
    mutation: useCreateOrg(),
  });

  return (
    <FormPage form={form} submitLabel={t('auth.createOrg')}>
      <FormTextInput form={form} name="name" label={t('auth.orgName')} autoCapitalize="words" />
      <FormTextInput
        form={form}
        name="fullName"
        label={t('auth.fullName')}
        autoCapitalize="words"
        autoComplete="name"
      />
      <FormSearchSelect
        form={form}
        name="timezone"
        label={t('auth.timezone')}
        options={timeZoneOptions}
      />
      <FormSearchSelect
        form={form}
        name="currency"
        label={t('auth.currency')}
        options={CURRENCY_OPTIONS}
      />
      <FormSelect
        form={form}
        name="weekStart"
        label={t('auth.weekStart')}
        hint={t('auth.fixedSettingsHint')}
        options={listWeekdays(weekStart).map(weekday => ({
          value: weekday,
          label: t(`weekdays.${weekday}`),
        }))}
      />
    </FormPage>
  );
}
