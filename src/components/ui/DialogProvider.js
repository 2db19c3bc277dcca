import { useCallback, useRef, useState } from 'react';

import { CancelDialogContext, DialogContext } from '../../context/DialogContext';
import { Dialog } from './Dialog';

/** Shows requested dialogs one at a time, in order. */
export function DialogProvider({ children }) {
  const [requests, setRequests] = useState([]);
  const lastRequestIdRef = useRef(0);
  const dialogRef = useRef(null);
  const [request] = requests;

  const showDialog = useCallback((options) => {
    lastRequestIdRef.current += 1;
    const id = lastRequestIdRef.current;
    return new Promise((resolve) => {
      setRequests((queuedRequests) => [...queuedRequests, { id, options, resolve }]);
    });
  }, []);

  const cancelDialog = useCallback(() => dialogRef.current?.cancel(), []);

  function handleClose(value) {
    setRequests((queuedRequests) => queuedRequests.slice(1));
    request.resolve(value);
  }

  return (
    <DialogContext value={showDialog}>
      <CancelDialogContext value={cancelDialog}>{children}</CancelDialogContext>
      {request && (
        <Dialog key={request.id} ref={dialogRef} {...request.options} onClose={handleClose} />
      )}
    </DialogContext>
  );
}
