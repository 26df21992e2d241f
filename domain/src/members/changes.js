const RATE_FIELDS = ['hourlyRate', 'annualSalary', 'taxRatePct', 'disabilityRatePct'];

/** Returns the entries of `fields` that are defined and differ from the member's values. */
export function getChangedFields(member, fields) {
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) =>
        value !== undefined && JSON.stringify(value) !== JSON.stringify(member[name]),
    ),
  );
}

/** Setting a rate for the first time is not a change of pay, unless it replaces a default of `org`. */
export function isPayChange(member, changedFields, org) {
  return (
    'payType' in changedFields ||
    RATE_FIELDS.some(name => name in changedFields && (member[name] ?? org[name] ?? null) !== null)
  );
}

export function isActiveAdmin({ role, status }) {
  return role === 'admin' && status === 'active';
}
