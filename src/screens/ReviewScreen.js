import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CaptureOptionChips } from '../components/captureOptions/CaptureOptionChips';
import { CaptureLoader } from '../components/captures/CaptureLoader';
import { AddEventButton } from '../components/review/AddEventButton';
import { CaptureNotices } from '../components/review/CaptureNotices';
import { DraftList } from '../components/review/DraftList';
import { EmptyResult } from '../components/review/EmptyResult';
import { ParticipantPicker } from '../components/review/ParticipantPicker';
import { SelectAllButton } from '../components/review/SelectAllButton';
import { SourceCard } from '../components/review/SourceCard';
import { RevisionNotice } from '../components/revision/RevisionNotice';
import { ReviewActions } from '../components/saving/ReviewActions';
import { SavedNotice } from '../components/saving/SavedNotice';
import { Timetable } from '../components/timetable/Timetable';
import { Screen } from '../components/ui/Screen';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import { isParticipantRequired } from '../domain/blockers';
import { spacing } from '../theme/metrics';

const VIEW_NAMES = ['list', 'timetable'];

function DraftReview({ capture }) {
  const { t } = useTranslation();
  const [viewName, setViewName] = useState('list');

  const viewControl = (
    <SegmentedControl
      label={t('review.views.label')}
      options={VIEW_NAMES.map((name) => ({ value: name, label: t(`review.views.${name}`) }))}
      value={viewName}
      onChange={setViewName}
    />
  );

  const listHeader = (
    <View style={styles.header}>
      <SourceCard capture={capture} />
      <CaptureOptionChips capture={capture} />
      {viewControl}
      <RevisionNotice capture={capture} />
      <SavedNotice capture={capture} />
      <CaptureNotices capture={capture} />
    </View>
  );

  const timetableHeader = (
    <View style={styles.header}>
      <SourceCard capture={capture} />
      {viewControl}
    </View>
  );

  return (
    <Screen
      title={t('review.title')}
      headerRight={<SelectAllButton capture={capture} />}
      footer={<ReviewActions capture={capture} />}
      hasFooterDivider
    >
      {viewName === 'list' ? (
        <DraftList capture={capture} header={listHeader} />
      ) : (
        <Timetable capture={capture} header={timetableHeader} />
      )}
    </Screen>
  );
}

function ReviewContent({ capture }) {
  const { t } = useTranslation();

  if (capture.drafts.length > 0) {
    return <DraftReview capture={capture} />;
  }
  if (!isParticipantRequired(capture)) {
    return <EmptyResult capture={capture} />;
  }
  return (
    <ParticipantPicker
      capture={capture}
      title={t('review.title')}
      listHeader={<SourceCard capture={capture} />}
      listFooter={<AddEventButton capture={capture} />}
    />
  );
}

/** Route params: `captureId`. */
export function ReviewScreen({ route }) {
  const { t } = useTranslation();

  return (
    <CaptureLoader captureId={route.params.captureId} title={t('review.title')}>
      {(capture) => <ReviewContent key={capture.id} capture={capture} />}
    </CaptureLoader>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
});
