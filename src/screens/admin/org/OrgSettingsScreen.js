import { orgUpdateSchema } from '@hourwell/domain/orgs/schemas';
import { useTranslation } from 'react-i18next';
import { FormNumberInput } from '../../../components/form/FormNumberInput';
import { FormPage } from '../../../components/form/FormPage';
import { FormTextInput } from '../../../components/form/FormTextInput';
import { ListItem } from '../../../components/ListItem';
import { ListSection } from '../../../components/ListSection';
import { useApiForm } from '../../../hooks/useApiForm';
import { useUpdateOrg } from '../../../queries/settings';
import { useViewer } from '../../../queries/viewer';
import { getZoneCity } from '../../../utils/timeZones';
import { showToast } from '../../../utils/toast';

const NUMBER_FIELDS = [
  'overtimeWeeklyHours',
  'overtimeMultiplier',
  'taxRatePct',
  'disabilityRatePct',
];

export function OrgSettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { org } = useViewer();
  const form = useApiForm({
    schema: orgUpdateSchema,
    // Parsing keeps the editable fields alone.
    defaultValues: orgUpdateSchema.parse(org),
    mutation: useUpdateOrg(org.id),
    onSuccess() {
      showToast(t('settings.orgSaved'));
      navigation.goBack();
    },
  });

  return (
    <FormPage form={form} submitLabel={t('common.save')}>
      <FormTextInput form={form} name="name" label={t('auth.orgName')} autoCapitalize="words" />
      {NUMBER_FIELDS.map(name => (
        <FormNumberInput
          key={name}
          form={form}
          name={name}
          label={t(`settings.${name}`)}
          hint={t(`settings.${name}Hint`)}
        />
      ))}
      <ListSection note={t('auth.fixedSettingsHint')}>
        <ListItem title={t('auth.timezone')} value={getZoneCity(org.timezone)} />
        <ListItem title={t('auth.currency')} value={org.currency} />
        <ListItem title={t('auth.weekStart')} value={t(`weekdays.${org.weekStart}`)} />
      </ListSection>
    </FormPage>
  );
}
