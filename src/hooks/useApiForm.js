import { listFieldIssues } from '@hourwell/domain/validation';
import { useRef, useState } from 'react';
import { get, set, useForm } from 'react-hook-form';
import { getErrorText, getIssueText } from '../i18n/errorText';

function describeIssue(issue, value) {
  if (Number.isNaN(value)) {
    return getIssueText({ rule: 'number_format' });
  }
  return getIssueText(value === null && issue.rule === 'invalid' ? { rule: 'required' } : issue);
}

function createResolver(schema, buildInput) {
  return values => {
    const { error } = schema.safeParse(buildInput(values));
    const errors = {};
    // Reversed, so that the first issue of a field is the one that remains.
    for (const issue of error ? listFieldIssues(error).reverse() : []) {
      const value = get(values, issue.field);
      // An issue with no form field is left to the server, whose reply the footer shows.
      if (value !== undefined) {
        set(errors, issue.field, { type: issue.rule, message: describeIssue(issue, value) });
      }
    }
    return { values, errors };
  };
}

/** Returns `{ field, message }` for an API error; `field` is undefined when it names none. */
function describeApiError(error) {
  const issue = error.details?.fields?.[0];
  return issue
    ? { field: issue.field, message: getIssueText(issue) }
    : { field: error.details?.field, message: getErrorText(error) };
}

/**
 * Connects a form to a mutation. `schema` is the API's own input schema, and `buildInput` converts
 * the form's values to that input. Every field needs a default value other than undefined.
 * `submit(extraInput)` merges `extraInput` into the request.
 */
export function useApiForm({
  schema,
  defaultValues,
  buildInput = values => values,
  mutation,
  onSuccess,
}) {
  const form = useForm({ defaultValues, resolver: createResolver(schema, buildInput) });
  const [failure, setFailure] = useState(null);
  const isSubmittingRef = useRef(false);

  function showError(error) {
    const { field, message } = describeApiError(error);
    if (field && form.getValues(field) !== undefined) {
      form.setError(field, { message });
    } else {
      setFailure({ message, isRetryable: !(error.status < 500) });
    }
  }

  async function sendValues(values, extraInput) {
    await mutation.mutateAsync({ ...buildInput(values), ...extraInput }).then(result => {
      form.reset(values);
      onSuccess?.(result, values);
    }, showError);
  }

  async function submit(extraInput) {
    // The ref also stops a second tap that arrives before the next render.
    if (isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    setFailure(null);
    try {
      await form.handleSubmit(values => sendValues(values, extraInput))();
    } finally {
      isSubmittingRef.current = false;
    }
  }

  const { isDirty, isSubmitting } = form.formState;
  return { ...form, submit, failure, isDirty, isSubmitting };
}
