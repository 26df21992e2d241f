import { formatDuration } from '@hourwell/domain/format';
import { SECOND_MS } from '@hourwell/domain/time';
import { useNow } from '../stores/device';
import { AppText } from './AppText';

/** Shows the time elapsed since the instant `since`. Each tick re-renders only this component. */
export function RunningTimer({ since, ...textProps }) {
  const elapsedMs = Math.max(0, useNow(SECOND_MS) - new Date(since));

  return (
    <AppText role="timer" {...textProps}>
      {formatDuration(elapsedMs / SECOND_MS)}
    </AppText>
  );
}
