// The sections of the member form. `member` is undefined for a new member.
import { PAY_TYPES } from '@hourwell/domain/members/schemas';
import { ROLES } from '@hourwell/domain/permissions';
import { useTranslation } from 'react-i18next';
import { FieldRow } from '../../../components/form/FieldRow';
import { FormDateTimeInput } from '../../../components/form/FormDateTimeInput';
import { FormMemberSelect } from '../../../components/form/FormMemberSelect';
import { FormNumberInput } from '../../../components/form/FormNumberInput';
import { FormSelect } from '../../../components/form/FormSelect';
import { FormTeamSelect } from '../../../components/form/FormTeamSelect';
import { EMAIL_INPUT_PROPS, FormTextInput } from '../../../components/form/FormTextInput';
import { useViewer } from '../../../queries/viewer';
import { FormLinesInput } from './FormLinesInput';
import { FormWeekdaysInput } from './FormWeekdaysInput';

/** Returns a function that gives the `form`, `name` and `label` props of a member's field. */
function useFieldProps(form) {
  const { t } = useTranslation();
  return name => ({ form, name, label: t(`members.fields.${name}`) });
}

export function ProfileFields({ form, member }) {
  const { t } = useTranslation();
  const getFieldProps = useFieldProps(form);
  const roleOptions = ROLES.map(role => ({
    value: role,
    label: t(`roles.${role}`),
    description: t(`members.roleHints.${role}`),
  }));

  return (
    <>
      <FormTextInput {...getFieldProps('fullName')} autoCapitalize="words" />
      <FormTextInput
        {...getFieldProps('email')}
        {...EMAIL_INPUT_PROPS}
        hint={member && t('members.hints.email')}
      />
      <FormSelect {...getFieldProps('role')} options={roleOptions} />
      <FormTeamSelect
        form={form}
        name="teamId"
        initialName={member?.teamName}
        noneLabel={t('members.noTeam')}
      />
      <FormMemberSelect
        {...getFieldProps('managerId')}
        group="approvers"
        hint={t('members.hints.managerId')}
        initialName={member?.managerName}
        noneLabel={t('members.noManager')}
      />
      <FormTextInput form={form} name="jobTitle" label={t('members.optionalJobTitle')} />
      <FormDateTimeInput {...getFieldProps('hireDate')} hint={t('members.hints.hireDate')} />
    </>
  );
}

export function HoursFields({ form, member }) {
  const { t } = useTranslation();
  const getFieldProps = useFieldProps(form);

  return (
    <>
      <FormWeekdaysInput
        {...getFieldProps('workingWeekdays')}
        hint={member && t('members.hints.workingWeekdays')}
      />
      <FormNumberInput {...getFieldProps('hoursPerDay')} hint={t('members.hints.hoursPerDay')} />
    </>
  );
}

export function PayFields({ form }) {
  const { t } = useTranslation();
  const { org } = useViewer();
  const getFieldProps = useFieldProps(form);
  const amountField = form.watch('payType') === 'hourly' ? 'hourlyRate' : 'annualSalary';

  return (
    <>
      <FormSelect
        {...getFieldProps('payType')}
        options={PAY_TYPES.map(value => ({ value, label: t(`members.payTypes.${value}`) }))}
      />
      <FormNumberInput
        key={amountField}
        {...getFieldProps(amountField)}
        hint={t('members.hints.amount', { currency: org.currency })}
      />
      <FieldRow>
        {['taxRatePct', 'disabilityRatePct'].map(name => (
          <FormNumberInput
            key={name}
            form={form}
            name={name}
            label={t('members.percentLabel', { label: t(`members.fields.${name}`) })}
            hint={org[name] === null ? null : t('members.hints.defaultRate', { rate: org[name] })}
          />
        ))}
      </FieldRow>
      <FormTextInput
        {...getFieldProps('bankRefMasked')}
        hint={t('members.hints.bankRefMasked')}
        autoCapitalize="characters"
        autoCorrect={false}
        selectTextOnFocus
      />
    </>
  );
}

export function BenefitsFields({ form }) {
  const { t } = useTranslation();
  const getFieldProps = useFieldProps(form);

  return (
    <>
      <FormTextInput {...getFieldProps('insurancePlan')} />
      <FormTextInput {...getFieldProps('insurancePolicyNo')} autoCorrect={false} />
      <FormLinesInput {...getFieldProps('benefits')} hint={t('members.hints.benefits')} />
      <FormLinesInput {...getFieldProps('privileges')} hint={t('members.hints.privileges')} />
    </>
  );
}
