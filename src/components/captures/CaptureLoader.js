import { AppError } from '../../domain/errors';
import { useCaptureQuery } from '../../hooks/useCapture';
import { ErrorState } from '../ui/ErrorState';
import { QueryFallback } from '../ui/QueryFallback';
import { Screen } from '../ui/Screen';

/** Renders `children(capture)`, or a screen named `title` while there is no capture to show. */
export function CaptureLoader({ captureId, title, children }) {
  const query = useCaptureQuery(captureId);

  if (query.data) {
    return children(query.data);
  }
  return (
    <Screen title={title}>
      {query.isSuccess ? (
        <ErrorState
          error={new AppError('capture_not_found', `captureId=${captureId} is deleted`)}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
