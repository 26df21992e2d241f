import { getPayslipFileName, getPeriodFileName } from '@hourwell/domain/payroll/fileNames';
import { keepPreviousData } from '@tanstack/react-query';
import { useServices } from '../services/ServicesContext';
import { useApiList, useApiMutation, useApiQuery } from './api';
import { CALCULATION_CONFIG, getRefetchOptions } from './calculation';
import { HOURS_TOPICS } from './timesheets';

const PAYROLL_TOPICS = ['payroll'];
const ADMIN_EDIT_TOPICS = [...PAYROLL_TOPICS, 'members', 'org'];
const DRAFT_TOPICS = [...PAYROLL_TOPICS, ...HOURS_TOPICS, 'requests'];

function getPeriodRefetchOptions({ state }, isLive) {
  return state === 'draft'
    ? getRefetchOptions({ isLive, liveTopics: DRAFT_TOPICS, topics: ADMIN_EDIT_TOPICS })
    : { topics: PAYROLL_TOPICS };
}

export function usePayPeriods() {
  return useApiList('/payperiods', { topics: PAYROLL_TOPICS });
}

export function usePayPeriod(periodId) {
  return useApiQuery(`/payperiods/${periodId}`, { topics: PAYROLL_TOPICS });
}

export function usePeriodSummary(period) {
  const { api, queryClient } = useServices();
  const path = `/payperiods/${period.id}/summary`;
  const queryKey = [path];

  return useApiQuery(path, {
    queryKey,
    queryFn: () => api.get(path, {}, CALCULATION_CONFIG),
    ...getPeriodRefetchOptions(period, queryClient.getQueryData(queryKey)?.isLive),
  });
}

/** `isLive` comes from the period's summary. */
export function usePeriodPayslips(period, { search, isLive }) {
  return useApiList(`/payperiods/${period.id}/payslips`, {
    params: { search },
    placeholderData: keepPreviousData,
    ...getPeriodRefetchOptions(period, isLive),
  });
}

export function usePayslips(params) {
  return useApiList('/payslips', { params, topics: PAYROLL_TOPICS });
}

export function usePayslip(payslipId) {
  return useApiQuery(`/payslips/${payslipId}`, { topics: DRAFT_TOPICS });
}

function usePayrollMutation(sendRequest) {
  return useApiMutation(sendRequest, { topics: PAYROLL_TOPICS });
}

export function useCreatePeriod() {
  return usePayrollMutation((api, input) => api.post('/payperiods', input));
}

export function useUpdatePeriod(periodId) {
  return usePayrollMutation((api, input) => api.patch(`/payperiods/${periodId}`, input));
}

export function useDeletePeriod(periodId) {
  return usePayrollMutation(api => api.delete(`/payperiods/${periodId}`));
}

export function useFinalizePeriod(periodId) {
  return usePayrollMutation((api, input) =>
    api.post(`/payperiods/${periodId}/finalize`, input, CALCULATION_CONFIG),
  );
}

export function useUpdatePayslip(payslipId) {
  return usePayrollMutation((api, input) => api.patch(`/payslips/${payslipId}`, input));
}

export function useExportPeriod(period) {
  return useApiMutation(api =>
    api.download(`/payperiods/${period.id}/export`, {
      fileName: getPeriodFileName(period),
      mimeType: 'text/csv',
    }),
  );
}

export function useExportPayslip(payslip) {
  return useApiMutation(api =>
    api.download(`/payslips/${payslip.id}/pdf`, {
      fileName: getPayslipFileName(payslip),
      mimeType: 'application/pdf',
    }),
  );
}
