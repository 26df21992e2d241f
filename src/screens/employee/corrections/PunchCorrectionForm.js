import { findTimesViolation, getPunchHours } from '@hourwell/domain/punches/corrections';
import { isPunchOutOverdue } from '@hourwell/domain/punches/forgottenPunch';
import { getEnteredTimes, getInitialEntry } from '@hourwell/domain/punches/timeEntry';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailLines } from '../../../components/DetailLines';
import { FieldRow } from '../../../components/form/FieldRow';
import { FormDateTimeInput } from '../../../components/form/FormDateTimeInput';
import { FormPage } from '../../../components/form/FormPage';
import { FormSwitch } from '../../../components/form/FormSwitch';
import { FormTextInput } from '../../../components/form/FormTextInput';
import { ListItem } from '../../../components/ListItem';
import { ListSection } from '../../../components/ListSection';
import { TimeZoneNote } from '../../../components/TimeZoneNote';
import { getErrorText } from '../../../i18n/errorText';
import { useViewer } from '../../../queries/viewer';
import { useAdapters } from '../../../stores/device';
import { usePunchChangeForm } from './usePunchChangeForm';
import { useTimeLines } from './useTimeLines';

/** Changes `punch`, or adds a punch without it. One end of `defaultTimes` can be null. */
export function PunchCorrectionForm({
  memberId,
  fullName,
  punch,
  defaultTimes,
  conflictIds,
  initialReason,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member: viewer, org } = useViewer();
  const { clock } = useAdapters();
  const { listPunchLines } = useTimeLines();
  // A refetch must not change what the fields were filled from.
  const [initialTimes] = useState(defaultTimes);
  const isReviewer = Boolean(memberId !== viewer.id || punch?.canReview || conflictIds);
  const canStayOpen = Boolean(punch) && !initialTimes.outAt;

  const getTimes = ({ isOpen, ...entry }) =>
    getEnteredTimes(isOpen ? { ...entry, outTime: null } : entry, initialTimes, org.timezone);

  const form = usePunchChangeForm({
    memberId,
    isReviewer,
    conflictIds,
    defaultValues: {
      ...getInitialEntry(initialTimes, clock.now(), org.timezone),
      isOpen: canStayOpen && !isPunchOutOverdue(punch, null, clock.now()),
    },
    buildChange(values) {
      const { inAt, outAt } = getTimes(values);
      return { punchId: punch?.id, inAt: inAt.toISOString(), outAt: outAt?.toISOString() };
    },
    savedText: t('corrections.saved'),
    onSuccess: navigation.goBack,
  });

  // Not a default value: the user typed it, so leaving the screen has to ask first.
  const { setValue } = form;
  useEffect(() => {
    if (initialReason) {
      setValue('reason', initialReason, { shouldDirty: true });
    }
  }, [initialReason, setValue]);

  const values = form.watch();
  const times = getTimes(values);
  const violation = findTimesViolation(times, clock.now());
  const lengthKey =
    values.outTime > values.inTime ? 'corrections.length' : 'corrections.overnightLength';

  return (
    <FormPage
      form={form}
      submitLabel={t(isReviewer ? 'corrections.save' : 'corrections.send')}
      blockedReason={violation && getErrorText({ code: violation })}
    >
      <ListSection>
        <ListItem title={fullName} description={punch ? undefined : t('corrections.missingPunch')}>
          {punch ? <DetailLines lines={listPunchLines(punch)} /> : null}
        </ListItem>
      </ListSection>
      <FormDateTimeInput form={form} name="date" label={t('corrections.date')} />
      <FieldRow>
        <FormDateTimeInput form={form} name="inTime" mode="time" label={t('corrections.inTime')} />
        {values.isOpen ? null : (
          <FormDateTimeInput
            form={form}
            name="outTime"
            mode="time"
            label={t('corrections.outTime')}
            hint={t(lengthKey, { hours: getPunchHours(times) })}
          />
        )}
      </FieldRow>
      {canStayOpen ? (
        <FormSwitch
          form={form}
          name="isOpen"
          label={t('corrections.keepOpen')}
          hint={t('corrections.keepOpenHint')}
        />
      ) : null}
      <FormTextInput
        form={form}
        name="reason"
        label={t('corrections.reason')}
        hint={t(isReviewer ? 'corrections.directHint' : 'corrections.requestHint')}
        multiline
      />
      <TimeZoneNote />
    </FormPage>
  );
}
