import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';

import { listUnboundedDrafts } from '../../domain/blockers';
import { Banner } from '../ui/Banner';

/** Inside a sheet, `onBeforeNavigate` dismisses it. */
export function UnboundedSeriesNotice({ capture, onBeforeNavigate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const drafts = listUnboundedDrafts(capture);

  async function openEndEditor() {
    await onBeforeNavigate?.();
    if (drafts.some((draft) => draft.followsTermEnd)) {
      navigation.navigate('Term', { captureId: capture.id });
    } else {
      navigation.navigate('EditEvent', { captureId: capture.id, draftId: drafts[0].id });
    }
  }

  if (drafts.length === 0) {
    return null;
  }
  return (
    <Banner
      icon={Repeat}
      tone="accent"
      message={t('review.notices.unbounded', { count: drafts.length })}
      action={{ label: t('review.notices.setEnd'), onPress: openEndEditor }}
    />
  );
}
