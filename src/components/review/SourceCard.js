import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isParticipantRequired } from '../../domain/blockers';
import { countDraftsToCheck } from '../../domain/drafts/warnings';
import { useCaptureTitle } from '../../hooks/useCaptureTitle';
import { CaptureSummary } from '../captures/CaptureSummary';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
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
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <CaptureSummary
          capture={capture}
          subtitle={totals}
          titleLineCount={isExpanded ? EXPANDED_TITLE_LINE_COUNT : 1}
        >
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="secondaryText" />
        </CaptureSummary>
      </Touchable>
      {isExpanded && sourceKind === 'image' && <SourceImagePreview fileName={sourceUri} />}
      {isExpanded && sourceKind === 'pdf' && <SourcePdfRow capture={capture} />}
      {isExpanded && sourceKind === 'link' && <SourceLinkRow url={sourceUri} />}
      {isExpanded && sourceText !== null && <SourceText text={sourceText} />}
      {isExpanded && <SourceActions capture={capture} />}
    </Card>
  );
}
