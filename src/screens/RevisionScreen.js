import CheckCheck from 'lucide-react-native/icons/check-check';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CaptureLoader } from '../components/captures/CaptureLoader';
import { StatusIllustration } from '../components/illustrations/StatusIllustration';
import { ChangeList } from '../components/revision/ChangeList';
import { EarlierCaptureCard } from '../components/revision/EarlierCaptureCard';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';
import { ScreenContent } from '../components/ui/ScreenContent';
import { useLocale } from '../context/LocaleContext';
import { listRevisionChanges } from '../domain/revisions/changes';
import { useApplyRevision } from '../hooks/useApplyRevision';

function RevisionContent({ earlier, revised }) {
  const { t } = useTranslation();
  const { today } = useLocale();
  // Applying rewrites both captures, so the comparison uses the versions that the screen opened on.
  const [comparison] = useState({ earlier, revised, today });
  const [changes] = useState(() => listRevisionChanges(earlier, revised, today));
  const [isCheckedById, setIsCheckedById] = useState({});
  const [applyChanges, isApplying] = useApplyRevision(comparison);

  const hasChanges = changes.length > 0;
  const checkedChanges = changes.filter(
    (change) => isCheckedById[change.id] ?? change.isPreselected,
  );
  const setChangeChecked = useCallback((changeId, isChecked) => {
    setIsCheckedById((current) => ({ ...current, [changeId]: isChecked }));
  }, []);

  const footer = (
    <Button
      label={t(hasChanges ? 'revision.apply' : 'revision.unchanged.action', {
        count: checkedChanges.length,
      })}
      disabled={hasChanges && checkedChanges.length === 0}
      isLoading={isApplying}
      onPress={() => applyChanges(checkedChanges)}
    />
  );

  return (
    <Screen title={t('revision.title')} footer={footer} hasFooterDivider={hasChanges}>
      {hasChanges ? (
        <ChangeList
          changes={changes}
          checkedChanges={checkedChanges}
          header={<EarlierCaptureCard capture={comparison.earlier} />}
          onChange={setChangeChecked}
        />
      ) : (
        <ScreenContent>
          <EmptyState
            illustration={<StatusIllustration icon={CheckCheck} tone="success" />}
            title={t('revision.unchanged.title')}
            message={t('revision.unchanged.message')}
          />
        </ScreenContent>
      )}
    </Screen>
  );
}

/** Route params: `captureId` of the new version, and `earlierCaptureId`. */
export function RevisionScreen({ route }) {
  const { t } = useTranslation();
  const { captureId, earlierCaptureId } = route.params;

  return (
    <CaptureLoader captureId={captureId} title={t('revision.title')}>
      {(revised) => (
        <CaptureLoader captureId={earlierCaptureId} title={t('revision.title')}>
          {(earlier) => <RevisionContent earlier={earlier} revised={revised} />}
        </CaptureLoader>
      )}
    </CaptureLoader>
  );
}
