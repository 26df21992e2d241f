import { getPayslipFileName, getPeriodFileName } from '@hourwell/domain/payroll/fileNames';
import { keepPreviousData } from '@tanstack/react-query';
import { useServices } from '../services/ServicesContext';
import { useApiList, useApiMutation, useApiQuery } from './api';
import { HOURS_TOPICS } from './timesheets';

const PAYROLL_TOPICS = ['payroll'];
const DRAFT_TOPICS = [...PAYROLL_TOPICS, ...HOURS_TOPICS, 'requests'];

// These calls calculate every payslip of the organization.
const WHOLE_PERIOD_CONFIG = { timeout: 120_000 };

export function usePayPeriods() {
  return useApiList('/payperiods', { topics: PAYROLL_TOPICS });
}

export function usePayPeriod(periodId) {
  return useApiQuery(`/payperiods/${periodId}`, { topics: PAYROLL_TOPICS });
}

export function usePeriodSummary(periodId) {
  const { api } = useServices();
  const path = `/payperiods/${periodId}/summary`;
  return useApiQuery(path, {
    topics: DRAFT_TOPICS,
    queryFn: () => api.get(path, {}, WHOLE_PERIOD_CONFIG),
  });
}

export function usePeriodPayslips(periodId, params) {
  return useApiList(`/payperiods/${periodId}/payslips`, {
    params,
    topics: DRAFT_TOPICS,
    placeholderData: keepPreviousData,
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
    api.post(`/payperiods/${periodId}/finalize`, input, WHOLE_PERIOD_CONFIG),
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
