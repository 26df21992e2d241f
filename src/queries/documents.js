import { useApiList, useApiMutation } from './api';

const topics = ['members'];

export function useDocuments(memberId) {
  return useApiList(`/members/${memberId}/documents`, { topics });
}

export function useAddDocument(memberId) {
  return useApiMutation((api, file) => api.upload(`/members/${memberId}/documents`, { file }), {
    topics,
  });
}

export function useOpenDocument() {
  return useApiMutation((api, { id, fileName, mimeType }) =>
    api.download(`/documents/${id}`, { fileName, mimeType }),
  );
}

export function useDeleteDocument() {
  return useApiMutation((api, documentId) => api.delete(`/documents/${documentId}`), { topics });
}
