import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { uses24HourClock } from 'react-native-localize';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { colors } from '../theme/tokens';

// The picker runs in UTC, so the phone's time zone cannot shift the wall-clock value.
function parseValue(mode, value) {
  return new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);
}

function formatValue(mode, date) {
  return mode === 'date' ? date.toISOString().slice(0, 10) : date.toISOString().slice(11, 16);
}

/** `value` is YYYY-MM-DD when `mode` is 'date', and HH:mm when it is 'time'. */
export function DateTimeDialog({ mode, label, value, onChange, onClose }) {
  const [draftDate, setDraftDate] = useState(() => parseValue(mode, value));
  const pickerProps = { mode, value: draftDate, timeZoneName: 'UTC' };

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        {...pickerProps}
        is24Hour={uses24HourClock()}
        onValueChange={(event, date) => onChange(formatValue(mode, date))}
        onDismiss={onClose}
      />
    );
  }

  return (
    <ConfirmDialog
      title={label}
      onConfirm={() => onChange(formatValue(mode, draftDate))}
      onClose={onClose}
    >
      <DateTimePicker
        {...pickerProps}
        display={mode === 'date' ? 'inline' : 'spinner'}
        accentColor={colors.accent}
        onValueChange={(event, date) => setDraftDate(date)}
      />
    </ConfirmDialog>
  );
}
