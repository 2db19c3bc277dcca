import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CaptureLoader } from '../components/captures/CaptureLoader';
import { DraftList } from '../components/review/DraftList';
import { SelectAllButton } from '../components/review/SelectAllButton';
import { Screen } from '../components/ui/Screen';
import { spacing } from '../theme/metrics';

function DraftReview({ capture }) {
  const { t } = useTranslation();

  const listHeader = <View style={styles.header}></View>;

  return (
    <Screen
      title={t('review.title')}
      headerRight={<SelectAllButton capture={capture} />}
      hasFooterDivider
    >
      <DraftList capture={capture} header={listHeader} />
    </Screen>
  );
}

/** Route params: `captureId`. */
export function ReviewScreen({ route }) {
  const { t } = useTranslation();

  return (
    <CaptureLoader captureId={route.params.captureId} title={t('review.title')}>
      {(capture) => <DraftReview key={capture.id} capture={capture} />}
    </CaptureLoader>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
});
