import { useNavigation } from '@react-navigation/native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Settings from 'lucide-react-native/icons/settings';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CaptureRow } from '../components/home/CaptureRow';
import { InboxButton } from '../components/home/InboxButton';
import { RecentHeading } from '../components/home/RecentHeading';
import { SourceButtons } from '../components/home/SourceButtons';
import { CaptureIllustration } from '../components/illustrations/CaptureIllustration';
import { GuideLink } from '../components/sources/GuideLink';
import { OfflineBanner } from '../components/sources/OfflineBanner';
import { Banner } from '../components/ui/Banner';
import { CardList } from '../components/ui/CardList';
import { EmptyState } from '../components/ui/EmptyState';
import { IconButton } from '../components/ui/IconButton';
import { QueryFallback } from '../components/ui/QueryFallback';
import { Screen } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';
import { useRecentCaptures } from '../hooks/useCaptureSummaries';
import { useIncomingShares } from '../hooks/useIncomingShares';
import { useSourcePicker } from '../hooks/useSourcePicker';
import { spacing } from '../theme/metrics';

/** The root screen. It is always mounted, so it also receives what arrives from outside the app. */
export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, summaries, unreadableCount, readNextPage } = useRecentCaptures();
  const sourcePicker = useSourcePicker((captureId) => navigation.push('Extracting', { captureId }));
  useIncomingShares();

  // Android can destroy the app behind the camera or the picker, and keeps the chosen image.
  const importPendingImage = useEffectEvent(() => sourcePicker.openPicker('getPendingImage'));
  useEffect(() => {
    importPendingImage();
  }, []);

  const headerButtons = (
    <>
      <IconButton
        icon={Settings}
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
      <IconButton
        icon={CircleQuestionMark}
        label={t('guide.title')}
        onPress={() => navigation.navigate('Guide')}
      />
    </>
  );

  const listHeader = (
    <View style={styles.listHeader}>
      <OfflineBanner />
      <Text role="heading" variant="display" style={styles.heading}>
        {t('home.heading')}
      </Text>
      <SourceButtons {...sourcePicker} />
      {unreadableCount > 0 && (
        <Banner icon={TriangleAlert} message={t('home.unreadable', { count: unreadableCount })} />
      )}
      {summaries.length > 0 && <RecentHeading />}
    </View>
  );

  const emptyState = (
    <EmptyState
      illustration={<CaptureIllustration />}
      title={t('home.empty.title')}
      message={t('home.empty.message')}
    >
      <GuideLink />
    </EmptyState>
  );

  return (
    <Screen title={t('common.appName')} headerLeft={headerButtons} headerRight={<InboxButton />}>
      <CardList
        items={summaries}
        renderRow={(summary) => <CaptureRow summary={summary} />}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={query.isSuccess ? emptyState : <QueryFallback query={query} />}
        onEndReachedThreshold={1}
        onEndReached={readNextPage}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: spacing.sm },
  heading: { marginTop: spacing.xs },
});
