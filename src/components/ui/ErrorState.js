import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatError } from '../../hooks/useErrorReporting';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { IconTile } from './IconTile';

const DEFAULT_ILLUSTRATION = <IconTile icon={TriangleAlert} tone="error" size="large" />;

/** `action` is an optional `{ label, onPress }`. */
export function ErrorState({ error, illustration = DEFAULT_ILLUSTRATION, title, action }) {
  const { t } = useTranslation();
  const formatError = useFormatError();
  const message = formatError(error);
  useAnnouncement(message);

  return (
    <EmptyState
      illustration={illustration}
      title={title ?? t('common.errorTitle')}
      message={message}
    >
      {action && <Button variant="plain" {...action} />}
    </EmptyState>
  );
}
