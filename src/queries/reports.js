import { getReportFileName } from '@hourwell/domain/reports/ranges';
import { useMutation } from '@tanstack/react-query';
import { useServices } from '../services/ServicesContext';
import { useAdapters } from '../stores/device';
import { useApiList, useApiMutation } from './api';
import { CALCULATION_CONFIG, getRefetchOptions } from './calculation';
import { HOURS_TOPICS } from './timesheets';

export function useReport(type, range) {
  const { api, queryClient } = useServices();
  const path = `/reports/${type}`;
  const queryKey = [path, range];
  const isLive = queryClient.getQueryData(queryKey)?.pages[0].isLive;

  return useApiList(path, {
    queryKey,
    queryFn: ({ pageParam }) => api.get(path, { ...range, cursor: pageParam }, CALCULATION_CONFIG),
    ...getRefetchOptions({ isLive, liveTopics: HOURS_TOPICS }),
  });
}

function mergeSnapshotPages({ pages }) {
  const [{ snapshot, ...share }] = pages;
  return { ...snapshot, share, items: pages.flatMap(page => page.snapshot.items) };
}

/** `data` is the forwarded report in the shape that `useReport` gives, plus its `share`. */
export function useReportSnapshot(shareId) {
  return useApiList(`/report-shares/${shareId}`, {
    topics: [],
    getNextPageParam: page => page.snapshot.nextCursor,
    select: mergeSnapshotPages,
  });
}

export function useReceivedShares() {
  return useApiList('/report-shares', { topics: ['reportShares', 'members'] });
}

export function useReportRecipients() {
  return useApiList('/report-recipients', { topics: ['members'] });
}

export function useForwardReport(type) {
  return useApiMutation((api, input) =>
    api.post(`/reports/${type}/forward`, input, CALCULATION_CONFIG),
  );
}

/** `report` is the data of `useReport` or of `useReportSnapshot`. */
export function useShareTable(report) {
  const { share, type, range } = report;
  const file = { fileName: getReportFileName(report, 'csv'), mimeType: 'text/csv' };

  return useApiMutation(api =>
    share
      ? api.download(`/report-shares/${share.id}/export`, file)
      : api.download(`/reports/${type}/export`, { ...file, params: range }),
  );
}

export function useShareChart(report, chartRef) {
  const { files } = useAdapters();
  return useMutation({
    mutationFn: () => files.shareViewImage(chartRef, getReportFileName(report, 'png')),
  });
}
