import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { IconText } from './IconText';

export function FieldError({ message }) {
  useAnnouncement(message);

  return (
    <IconText role="alert" icon={CircleAlert} color="error">
      {message}
    </IconText>
  );
}
