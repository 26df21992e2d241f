import { SECOND_MS, getDateInZone } from '@hourwell/domain/time';
import { useMemo } from 'react';
import { CenteredView } from '../components/CenteredView';
import { QueryPlaceholder } from '../components/QueryPlaceholder';
import { Wordmark } from '../components/Wordmark';
import { ViewerContext, useMe } from '../queries/viewer';
import { useNow } from '../stores/device';
import { useSessionState } from '../stores/session';

/** Renders `children` once the session is known, and mounts them anew for each member. */
export function ViewerProvider({ children }) {
  const { isRestored, memberId } = useSessionState();

  if (!isRestored) {
    return (
      <CenteredView>
        <Wordmark />
      </CenteredView>
    );
  }
  return memberId ? <MemberProvider key={memberId}>{children}</MemberProvider> : children;
}

function MemberProvider({ children }) {
  const meQuery = useMe();
  const now = useNow(5 * SECOND_MS);
  const today = meQuery.data && getDateInZone(now, meQuery.data.org.timezone);
  const viewer = useMemo(() => ({ ...meQuery.data, today }), [meQuery.data, today]);

  if (!meQuery.data) {
    return (
      <CenteredView>
        <Wordmark />
        <QueryPlaceholder query={meQuery} />
      </CenteredView>
    );
  }
  return <ViewerContext value={viewer}>{children}</ViewerContext>;
}
