import { useState } from 'react';
import { useColleagues } from '../queries/members';
import { InitialsAvatar } from './InitialsAvatar';
import { SearchDialog } from './SearchDialog';

function getMemberItemProps({ fullName, jobTitle }) {
  return { title: fullName, description: jobTitle, left: <InitialsAvatar name={fullName} /> };
}

/** A SearchDialog of people. `group` is 'all', 'approvers' or 'managed'. */
export function MemberDialog({ group = 'all', ...dialogProps }) {
  const [search, setSearch] = useState('');

  return (
    <SearchDialog
      {...dialogProps}
      query={useColleagues({ group, search })}
      getItemProps={getMemberItemProps}
      onSearch={setSearch}
    />
  );
}
