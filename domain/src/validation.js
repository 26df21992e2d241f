/** Converts a ZodError to the `details.fields` of a 400 response, which forms also display. */
export function listFieldIssues(zodError) {
  return zodError.issues.map(issue => ({
    field: issue.path.join('.') || 'body',
    message: issue.message,
    rule: getRuleName(issue),
    limit: issue.minimum ?? issue.maximum,
  }));
}

function getRuleName({ code, origin, format, inclusive, params }) {
  switch (code) {
    case 'custom':
      return params.rule;
    case 'too_small':
      if (origin !== 'number') {
        return 'required';
      }
      return inclusive ? 'below_minimum' : 'not_above_minimum';
    case 'too_big':
      return origin === 'string' ? 'too_long' : 'above_maximum';
    case 'invalid_format':
      return format === 'email' ? 'email_format' : 'invalid';
    default:
      return 'invalid';
  }
}
