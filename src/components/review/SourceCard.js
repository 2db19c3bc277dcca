import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isParticipantRequired } from '../../domain/blockers';
import { countDraftsToCheck } from '../../domain/drafts/warnings';
import { useCaptureTitle } from '../../hooks/useCaptureTitle';
import { spacing } from '../../theme/metrics';
import { SourceThumbnail } from '../sources/SourceThumbnail';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { SourceActions } from './SourceActions';
import { SourceImagePreview } from './SourceImagePreview';
import { SourceLinkRow } from './SourceLinkRow';
import { SourcePdfRow } from './SourcePdfRow';
import { SourceText } from './SourceText';

const EXPANDED_TITLE_LINE_COUNT = 3;

function formatTotals(capture, t) {
  if (capture.drafts.length === 0) {
    return isParticipantRequired(capture)
      ? t('review.source.nameCount', { count: capture.participantNames.length })
      : t('review.source.noEvents');
  }
  const eventTotal = t('common.eventCount', { count: capture.drafts.length });
  const checkCount = countDraftsToCheck(capture);
  return checkCount === 0
    ? eventTotal
    : `${eventTotal} · ${t('review.source.toCheck', { checkCount })}`;
}

/** The capture's title and totals. It expands to the source and the actions on the capture. */
export function SourceCard({ capture }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const title = useCaptureTitle(capture);
  const totals = formatTotals(capture, t);
  const { sourceKind, sourceUri, sourceText } = capture;

  return (
    <Card>
      <Touchable
        label={t('review.source.label', { title, totals })}
        aria-expanded={isExpanded}
        style={styles.summary}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <SourceThumbnail kind={sourceKind} fileName={sourceUri} />
        <View style={styles.labels}>
          <Text weight="semibold" numberOfLines={isExpanded ? EXPANDED_TITLE_LINE_COUNT : 1}>
            {title}
          </Text>
          <Text variant="secondary" color="secondaryText">
            {totals}
          </Text>
        </View>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="secondaryText" />
      </Touchable>
      {isExpanded && sourceKind === 'image' && <SourceImagePreview fileName={sourceUri} />}
      {isExpanded && sourceKind === 'pdf' && <SourcePdfRow capture={capture} />}
      {isExpanded && sourceKind === 'link' && <SourceLinkRow url={sourceUri} />}
      {isExpanded && sourceText !== null && <SourceText text={sourceText} />}
      {isExpanded && <SourceActions capture={capture} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  labels: { flex: 1 },
});
