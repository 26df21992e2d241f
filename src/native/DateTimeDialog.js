import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { uses24HourClock } from 'react-native-localize';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { colors, spacing } from '../theme/tokens';

// The picker runs in UTC, so the phone's time zone cannot shift the wall-clock value.
const PICKER_TIMEZONE = 'UTC';

function parseValue(mode, value) {
  return new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);
}

function formatValue(mode, date) {
  return mode === 'date' ? date.toISOString().slice(0, 10) : date.toISOString().slice(11, 16);
}

// The library's Android component resets the selection whenever a callback prop changes identity.
function AndroidDialog({ mode, value, onChange, onClose }) {
  const handleChange = useEffectEvent(date => onChange(formatValue(mode, date)));
  const handleClose = useEffectEvent(() => onClose());

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: parseValue(mode, value),
      timeZoneName: PICKER_TIMEZONE,
      is24Hour: uses24HourClock(),
      onValueChange: (event, date) => handleChange(date),
      onDismiss: () => handleClose(),
      onError: () => handleClose(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode, value]);

  return null;
}

// The iOS picker ignores a width style, and its own width exceeds the dialog's on small phones.
function ScaleToFitView({ children }) {
  const [availableWidth, setAvailableWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const scale = contentWidth > availableWidth ? availableWidth / contentWidth : 1;

  return (
    <View
      style={styles.pickerFrame}
      onLayout={event => setAvailableWidth(event.nativeEvent.layout.width)}
    >
      <View
        style={{ transform: [{ scale }] }}
        onLayout={event => setContentWidth(event.nativeEvent.layout.width)}
      >
        {children}
      </View>
    </View>
  );
}

function IosDialog({ mode, label, value, onChange, onClose }) {
  const [draftDate, setDraftDate] = useState(() => parseValue(mode, value));

  // An open keyboard would cover the dialog's buttons.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <ConfirmDialog
      title={label}
      onConfirm={() => onChange(formatValue(mode, draftDate))}
      onClose={onClose}
    >
      <ScaleToFitView>
        <DateTimePicker
          mode={mode}
          value={draftDate}
          timeZoneName={PICKER_TIMEZONE}
          display={mode === 'date' ? 'inline' : 'spinner'}
          accentColor={colors.accent}
          onValueChange={(event, date) => setDraftDate(date)}
        />
      </ScaleToFitView>
    </ConfirmDialog>
  );
}

/** `value` is YYYY-MM-DD when `mode` is 'date', and HH:mm when it is 'time'. */
export function DateTimeDialog(props) {
  return Platform.OS === 'android' ? <AndroidDialog {...props} /> : <IosDialog {...props} />;
}

const styles = StyleSheet.create({
  pickerFrame: { alignItems: 'center', marginHorizontal: -spacing.md },
});
