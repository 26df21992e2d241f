import { useState } from 'react';
import { ConfirmDialog } from '../src/components/ConfirmDialog';
import { colors, radii, spacing, typography } from '../src/theme/tokens';

const inputStyle = {
  padding: spacing.md,
  border: `1px solid ${colors.outline}`,
  borderRadius: radii.md,
  color: colors.text,
  font: `${typography.heading.fontSize}px system-ui`,
};

export function DateTimeDialog({ mode, label, value, onChange, onClose }) {
  const [draftValue, setDraftValue] = useState(value);
  const confirmValue = () => (draftValue ? onChange(draftValue) : onClose());

  return (
    <ConfirmDialog title={label} onConfirm={confirmValue} onClose={onClose}>
      <input
        autoFocus
        type={mode}
        aria-label={label}
        max={mode === 'date' ? '2199-12-31' : undefined}
        defaultValue={value}
        style={inputStyle}
        onChange={event => setDraftValue(event.target.value)}
        onKeyDown={event => event.key === 'Enter' && confirmValue()}
      />
    </ConfirmDialog>
  );
}
