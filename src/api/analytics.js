import { z } from 'zod';

export function createAnalytics(apiClient) {
  return {
    async sendEvent({ installId, name, ts }) {
      try {
        await apiClient.post('/events', { installId, name, ts }, z.unknown());
      } catch {
        // A usage event that fails is dropped: it must never affect the user's task.
      }
    },
  };
}
