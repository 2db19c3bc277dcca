import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { useDeleteDraft } from '../../hooks/useDeleteDraft';
import { IconButton } from '../ui/IconButton';

export function DeleteEventButton({ draft, onDeleted }) {
  const { t } = useTranslation();
  const requestDeletion = useDeleteDraft(draft, onDeleted);

  return (
    <IconButton
      icon={Trash2}
      color="error"
      label={t('editEvent.delete.label')}
      onPress={requestDeletion}
    />
  );
}
