import { groupBy } from '../collections.js';
import { getNameKey } from './text.js';

/** Indexes the stored `members`, and everyone who will exist once `records` are imported. */
export function buildDirectory(records, members) {
  const memberByEmail = new Map(members.map(member => [member.email, member]));
  const personByEmail = new Map(memberByEmail);
  const firstRowByEmail = new Map();

  for (const { row, fields } of records) {
    const { email } = fields;
    if (email && !firstRowByEmail.has(email)) {
      const member = memberByEmail.get(email);
      // Half a name is enough for a new member, but does not replace a stored one.
      const fullName = fields.fullName ?? member?.fullName ?? fields.firstName ?? fields.lastName;
      personByEmail.set(email, { email, fullName, status: member?.status ?? fields.status });
      firstRowByEmail.set(email, row);
    }
  }

  const peopleByName = groupBy(personByEmail.values(), ({ fullName = '' }) => getNameKey(fullName));
  return { memberByEmail, personByEmail, peopleByName, firstRowByEmail };
}

/** Former staff are neither created nor changed. */
export function isFormerStaff({ fields }, { memberByEmail }) {
  return [fields.status, memberByEmail.get(fields.email)?.status].includes('inactive');
}

/** Returns the people whom a record's manager cell can mean. Current staff precede former staff. */
export function listManagerCandidates({ fields }, { personByEmail, peopleByName }) {
  const key = getNameKey(fields.manager);
  const people = personByEmail.has(key) ? [personByEmail.get(key)] : (peopleByName.get(key) ?? []);
  const currentPeople = people.filter(person => person.status !== 'inactive');
  return currentPeople.length > 0 ? currentPeople : people;
}
