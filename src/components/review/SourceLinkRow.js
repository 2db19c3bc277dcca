import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { ListRow } from '../ui/ListRow';

export function SourceLinkRow({ url }) {
  const { t } = useTranslation();
  const { browser } = useServices();
  const [openLink] = useExclusiveAction(() => browser.openUrl(url));

  return (
    <ListRow
      icon={ExternalLink}
      title={t('review.source.openLink')}
      titleColor="accent"
      subtitle={url}
      onPress={openLink}
    />
  );
}
