import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CaptureLoader } from '../components/captures/CaptureLoader';
import { ExtractionFailure } from '../components/extracting/ExtractionFailure';
import { ExtractionProgress } from '../components/extracting/ExtractionProgress';
import { ExtractionQueued } from '../components/extracting/ExtractionQueued';
import { RetryActions } from '../components/extracting/RetryActions';
import { OfflineBanner } from '../components/sources/OfflineBanner';
import { Button } from '../components/ui/Button';
import { Screen } from '../components/ui/Screen';
import { ScreenContent } from '../components/ui/ScreenContent';
import { AppError } from '../domain/errors';
import { useExtraction } from '../hooks/useExtraction';
import { useIsOnline } from '../hooks/useIsOnline';

function getStoredError({ status, errorCode }) {
  return status === 'failed' ? new AppError(errorCode, `Stored errorCode=${errorCode}`) : null;
}

/** Leaves for Review once `isExtracted`, and removes this screen so that Back never returns to it. */
function useReviewTransition(captureId, isExtracted) {
  const navigation = useNavigation();
  // An incoming share can open the Inbox above this screen.
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isExtracted || !isFocused) {
      return;
    }
    const { name, params } = navigation.getState().routes.at(-2);
    if (name === 'Review' && params.captureId === captureId) {
      navigation.goBack();
    } else {
      navigation.replace('Review', { captureId });
    }
  }, [captureId, isExtracted, isFocused, navigation]);
}

function ExtractingContent({ capture, participantName = capture.participantName }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [startsOnMount] = useState(isOnline && capture.status !== 'failed');
  const extraction = useExtraction({ captureId: capture.id, participantName });
  useReviewTransition(capture.id, extraction.status === 'success');

  const runInitialExtraction = useEffectEvent(extraction.runExtraction);
  useEffect(() => {
    if (startsOnMount) {
      runInitialExtraction();
    }
  }, [startsOnMount]);

  const isRunning = extraction.status === 'idle' ? startsOnMount : extraction.status !== 'error';
  const error = extraction.error ?? getStoredError(capture);
  const footer = isRunning ? (
    <Button variant="secondary" label={t('common.cancel')} onPress={() => navigation.goBack()} />
  ) : (
    <RetryActions error={error} onRetry={extraction.runExtraction} />
  );

  return (
    <Screen title={t('extracting.title')} headerLeft={null} footer={footer}>
      <ScreenContent>
        <OfflineBanner />
        {isRunning && <ExtractionProgress capture={capture} activeStep={extraction.activeStep} />}
        {!isRunning && error && <ExtractionFailure error={error} />}
        {!isRunning && !error && <ExtractionQueued isOnline={isOnline} />}
      </ScreenContent>
    </Screen>
  );
}

/** Route params: `captureId`, and `participantName` to read another row of a roster. */
export function ExtractingScreen({ route }) {
  const { t } = useTranslation();
  const { captureId, participantName } = route.params;

  return (
    <CaptureLoader captureId={captureId} title={t('extracting.title')}>
      {(capture) => <ExtractingContent capture={capture} participantName={participantName} />}
    </CaptureLoader>
  );
}
