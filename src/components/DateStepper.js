import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { useAdapters } from '../stores/device';
import { sizes, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { IconAction } from './IconAction';
import { Panel } from './Panel';

/** Steps through days, weeks or months. `previous` and `next` are `{ label, date }`. */
export function DateStepper({ date, title, caption, previous, next, onChange }) {
  const { t } = useTranslation();
  const { DateTimeDialog } = useAdapters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectDate(selectedDate) {
    setIsPickerOpen(false);
    onChange(selectedDate);
  }

  return (
    <Panel style={styles.stepper}>
      <IconAction
        icon="chevron-left"
        label={previous.label}
        onPress={() => onChange(previous.date)}
      />
      <Pressable
        role="button"
        aria-label={`${t('common.goToDate')}: ${title}`}
        onPress={() => setIsPickerOpen(true)}
        style={({ pressed }) => [styles.title, pressed && styles.pressed]}
      >
        <AppText variant="strong" align="center">
          {title}
        </AppText>
        {caption ? (
          <AppText variant="caption" align="center">
            {caption}
          </AppText>
        ) : null}
      </Pressable>
      <IconAction icon="chevron-right" label={next.label} onPress={() => onChange(next.date)} />
      {isPickerOpen ? (
        <DateTimeDialog
          mode="date"
          label={t('common.goToDate')}
          value={date}
          onChange={selectDate}
          onClose={() => setIsPickerOpen(false)}
        />
      ) : null}
    </Panel>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  title: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  pressed: { opacity: 0.5 },
});
