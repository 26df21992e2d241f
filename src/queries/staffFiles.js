import { useMutation } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useAdapters } from '../stores/device';
import { useApiMutation } from './api';

const uploadStaffFile = (api, fields) => api.upload('/members/import', fields);

/** Opens the system's file picker. The result is null when the user cancels. */
export function usePickFile() {
  const { files } = useAdapters();
  return useMutation({ mutationFn: () => files.pickFile() });
}

/**
 * Repeats a dry run whenever its input changes. It is a mutation, because a query's result, which
 * can take megabytes here, would be persisted on the device.
 */
export function useImportPreview({ file, effectiveDate, dateOrder }) {
  const { mutate, variables, data, error } = useApiMutation(uploadStaffFile);
  const input = useMemo(
    () => ({ file, effectiveDate, dateOrder, dryRun: 'true' }),
    [file, effectiveDate, dateOrder],
  );
  useEffect(() => mutate(input), [mutate, input]);

  const isCurrent = variables === input;
  return { ...(isCurrent && { data, error }), refetch: () => mutate(input) };
}

export function useImportStaff() {
  return useApiMutation(uploadStaffFile, { topics: ['members', 'balances'] });
}

export function useExportStaff() {
  return useApiMutation((api, date) =>
    api.download('/members/export', { fileName: `staff-${date}.csv`, mimeType: 'text/csv' }),
  );
}
