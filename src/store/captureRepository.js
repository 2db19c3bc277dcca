import { cancelExtraction, refreshCaptureStatus } from '../domain/captures';
import { captureSchema } from '../domain/records';
import { createCollection } from './collection';

export function createCaptureRepository(database, onChange) {
  const idsWrittenSinceLaunch = new Set();

  function recoverInterruptedExtraction(capture) {
    const isInterrupted = capture.status === 'extracting' && !idsWrittenSinceLaunch.has(capture.id);
    return isInterrupted ? cancelExtraction(capture) : capture;
  }

  return createCollection({
    database,
    name: 'capture',
    schema: captureSchema,
    timestampField: 'createdAt',
    afterRead: recoverInterruptedExtraction,
    beforeWrite: refreshCaptureStatus,
    onChange: (id, capture) => {
      idsWrittenSinceLaunch.add(id);
      onChange(id, capture);
    },
  });
}
