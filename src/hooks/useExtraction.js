import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useLocale } from '../context/LocaleContext';
import { useServices } from '../context/ServicesContext';
import { useSettings } from '../context/SettingsContext';
import { useStore } from '../context/StoreContext';
import { cancelExtraction, failExtraction, startExtraction } from '../domain/captures';
import { getErrorCode } from '../domain/errors';
import { applyExtraction } from '../domain/extraction';
import { isFileKind } from '../domain/sources';
import { useTrackEvent } from './useTrackEvent';

export const EXTRACTION_STEPS = ['prepare', 'upload', 'read'];

async function readSourceContent({ sourceKind, sourceText, sourceUri }, files) {
  if (!isFileKind(sourceKind)) {
    return { text: sourceText };
  }
  return { file: await files.readBase64(files.getSourceUri(sourceUri)) };
}

/**
 * Sends a capture's source to the extractor and stores the outcome. Unmounting cancels the request,
 * and a response that arrives afterwards is discarded.
 */
export function useExtraction({ captureId, participantName }) {
  const { extractor, files, createUuid } = useServices();
  const { defaultDurationMin } = useSettings();
  const { languageTag } = useLocale();
  const store = useStore();
  const trackEvent = useTrackEvent();
  const abortControllerRef = useRef(null);
  const [activeStep, setActiveStep] = useState('prepare');

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function requestEvents(capture, signal) {
    setActiveStep('prepare');
    const request = {
      kind: capture.sourceKind,
      ...(await readSourceContent(capture, files)),
      captureDate: capture.captureDate,
      timeZone: capture.timeZone,
      locale: languageTag,
      participantName,
    };
    setActiveStep('upload');
    return extractor.extract(request, { signal, onUploadComplete: () => setActiveStep('read') });
  }

  const cancellation = useMutation({
    mutationFn: () => store.captures.updateRecord(captureId, cancelExtraction),
  });

  async function extractEvents(signal) {
    async function updateUnlessAborted(applyUpdate, usageEventName) {
      if (!signal.aborted) {
        await store.captures.updateRecord(captureId, applyUpdate);
        trackEvent(usageEventName);
      }
    }

    signal.addEventListener('abort', () => cancellation.mutate());
    try {
      const capture = await store.captures.updateRecord(captureId, startExtraction);
      const response = await requestEvents(capture, signal);
      const options = { participantName, defaultDurationMin, createUuid };
      await updateUnlessAborted(
        (current) => applyExtraction(current, response, options),
        'extraction_succeeded',
      );
    } catch (error) {
      await updateUnlessAborted(
        (current) => failExtraction(current, getErrorCode(error)),
        'extraction_failed',
      );
      throw error;
    } finally {
      abortControllerRef.current = null;
    }
  }

  const { mutate, status, error } = useMutation({ mutationFn: extractEvents });

  function runExtraction() {
    if (!abortControllerRef.current) {
      abortControllerRef.current = new AbortController();
      mutate(abortControllerRef.current.signal);
    }
  }

  return { runExtraction, status, error, activeStep };
}
