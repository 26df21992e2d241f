import { getPermissionScope } from '@hourwell/domain/permissions';
import { useViewer } from '../queries/viewer';
import { SearchInput } from './SearchInput';
import { TeamFilter } from './TeamFilter';

/** The search of a list of members, and its team filter for those who see the whole organization. */
export function StaffFilters({ team, onTeamChange, onSearch }) {
  const canReadAll = getPermissionScope(useViewer().member, 'records.read') === 'all';

  return (
    <>
      {canReadAll ? <TeamFilter team={team} onChange={onTeamChange} /> : null}
      <SearchInput onSearch={onSearch} />
    </>
  );
}
