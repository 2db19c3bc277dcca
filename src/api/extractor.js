import { zExtractionResponse, zFetchLinkResponse } from './generated/schemas';

export function createExtractor(apiClient) {
  return {
    extract(request, { signal, onUploadComplete } = {}) {
      function onUploadProgress({ loaded, total }) {
        if (loaded === total) {
          onUploadComplete?.();
        }
      }
      return apiClient.post('/extract', request, zExtractionResponse, { signal, onUploadProgress });
    },

    fetchLink(url, { signal } = {}) {
      return apiClient.post('/fetch-link', { url }, zFetchLinkResponse, { signal });
    },
  };
}
