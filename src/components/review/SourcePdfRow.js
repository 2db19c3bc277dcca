import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { ListRow } from '../ui/ListRow';

/** Passes the PDF to the share sheet, from which a viewer app opens it. */
export function SourcePdfRow({ capture }) {
  const { t } = useTranslation();
  const { files, sharing } = useServices();
  const { title, pageCount, sourceUri } = capture;
  const details = [title, pageCount && t('inbox.pageCount', { count: pageCount })];

  const [sharePdf] = useExclusiveAction(async () => {
    const uri = files.getSourceUri(sourceUri);
    // getByteCount rejects with source_missing, which the share sheet does not report.
    await files.getByteCount(uri);
    await sharing.shareFile(uri, 'application/pdf');
  });

  return (
    <ListRow
      icon={Share}
      title={t('review.source.openPdf')}
      titleColor="accent"
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={sharePdf}
    />
  );
}
