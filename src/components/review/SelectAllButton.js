import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { areAllDraftsSelected, setAllDraftsSelected } from '../../domain/drafts/selection';
import { useUpdateCapture } from '../../hooks/useCapture';
import { TextButton } from '../ui/TextButton';

export function SelectAllButton({ capture }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const updateCapture = useUpdateCapture(capture.id);
  const areAllSelected = areAllDraftsSelected(capture);

  function toggleSelection() {
    haptics.playSelection();
    updateCapture((current) => setAllDraftsSelected(current, !areAllSelected));
  }

  return (
    <TextButton
      isInHeader
      label={areAllSelected ? t('review.selectNone') : t('review.selectAll')}
      onPress={toggleSelection}
    />
  );
}
