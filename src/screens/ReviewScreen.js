import { useTranslation } from 'react-i18next';

import { CaptureLoader } from '../components/captures/CaptureLoader';
import { Card } from '../components/ui/Card';
import { ListRow } from '../components/ui/ListRow';
import { Screen } from '../components/ui/Screen';
import { ScreenContent } from '../components/ui/ScreenContent';

export function ReviewScreen({ route }) {
  const { t } = useTranslation();

  return (
    <CaptureLoader captureId={route.params.captureId} title={t('review.title')}>
      {(capture) => (
        <Screen title={t('review.title')}>
          <ScreenContent>
            <Card>
              {capture.drafts.map((draft) => (
                <ListRow key={draft.id} title={draft.title} />
              ))}
            </Card>
          </ScreenContent>
        </Screen>
      )}
    </CaptureLoader>
  );
}
