import { useTranslation } from 'react-i18next';

import { useEventFormatters } from './useEventFormatters';
import { useFormatTimeZone } from './useFormatTimeZone';

/** Words for a revision change: its `title`, unchanged `details`, `differences` and `label`. */
export function useChangeDescription({ previousDraft, nextDraft, changedFields }) {
  const { t } = useTranslation();
  const { formatEventDateTime, formatEventTitle, formatRepeat, joinPhrases } = useEventFormatters();
  const formatTimeZone = useFormatTimeZone();
  const draft = nextDraft ?? previousDraft;

  const properties = [
    { fields: ['title'], format: formatEventTitle },
    { fields: ['date', 'time'], format: formatEventDateTime, isDetail: true },
    { fields: ['timeZone'], format: ({ timeZone }) => formatTimeZone(timeZone) },
    { fields: ['repeat'], format: formatRepeat, isDetail: true },
    { fields: ['location'], format: ({ location }) => location, isDetail: true },
    { fields: ['notes'], format: ({ notes }) => notes },
  ];

  function hasChanged({ fields, format }) {
    const isListed = fields.some((field) => changedFields.includes(field));
    return isListed && format(previousDraft) !== format(nextDraft);
  }

  function describeDifference({ fields: [field], format }) {
    const [previous, next] = [previousDraft, nextDraft].map(
      (version) => format(version) || t(`revision.emptyValues.${field}`),
    );
    return { field, previous, next };
  }

  const title = formatEventTitle(draft);
  const differences = properties.filter(hasChanged).map(describeDifference);
  const details = properties
    .filter((property) => property.isDetail && !hasChanged(property))
    .map(({ format }) => format(draft))
    .filter(Boolean);
  const differenceLabels = differences.map((difference) => t('revision.difference', difference));

  return {
    title,
    details,
    differences,
    label: joinPhrases([title, ...details, ...differenceLabels]),
  };
}
