import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { InboxIllustration } from '../components/illustrations/InboxIllustration';
import { SharedItemRow } from '../components/inbox/SharedItemRow';
import { GuideLink } from '../components/sources/GuideLink';
import { OfflineBanner } from '../components/sources/OfflineBanner';
import { CardList } from '../components/ui/CardList';
import { Banner } from '../components/ui/Banner';
import { EmptyState } from '../components/ui/EmptyState';
import { QueryFallback } from '../components/ui/QueryFallback';
import { Screen } from '../components/ui/Screen';
import { useFormatAge } from '../hooks/useFormatAge';
import { useInboxActions } from '../hooks/useInboxActions';
import { usePendingItems } from '../hooks/useSharedItems';
import { useSourcePicker } from '../hooks/useSourcePicker';
import { spacing } from '../theme/metrics';

export function InboxScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatAge = useFormatAge();
  const { query, items, unreadableCount } = usePendingItems();

  const { openPicker } = useSourcePicker((captureId) =>
    navigation.navigate('Extracting', { captureId }),
  );
  // After the last item, Back from Review must not lead to an empty Inbox.
  const openScreen = items.length > 1 ? navigation.navigate : navigation.replace;
  const { importItem, deleteItem, loadingUrl } = useInboxActions({
    onImported: (captureId) => openScreen('Extracting', { captureId }),
    onUseScreenshot: () => openPicker('pickImage'),
  });

  function renderRow(item) {
    return (
      <SharedItemRow
        item={item}
        age={formatAge(item.receivedAt)}
        loadingUrl={loadingUrl}
        onImport={importItem}
        onDelete={deleteItem}
      />
    );
  }

  const banners = (
    <>
      <OfflineBanner style={styles.banner} />
      {unreadableCount > 0 && (
        <Banner
          icon={TriangleAlert}
          message={t('inbox.unreadable', { count: unreadableCount })}
          style={styles.banner}
        />
      )}
    </>
  );

  const emptyState = (
    <EmptyState
      illustration={<InboxIllustration />}
      title={t('inbox.empty.title')}
      message={t('inbox.empty.message')}
    >
      <GuideLink />
    </EmptyState>
  );

  return (
    <Screen title={t('inbox.title')}>
      <CardList
        items={items}
        renderRow={renderRow}
        ListHeaderComponent={banners}
        ListEmptyComponent={query.isSuccess ? emptyState : <QueryFallback query={query} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.md },
});
