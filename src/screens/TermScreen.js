import History from 'lucide-react-native/icons/history';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { CaptureLoader } from '../components/captures/CaptureLoader';
import { FormHint } from '../components/form/FormHint';
import { FormScreen } from '../components/form/FormScreen';
import { BreaksCard } from '../components/term/BreaksCard';
import { TermDatesCard } from '../components/term/TermDatesCard';
import { TermSummary } from '../components/term/TermSummary';
import { Banner } from '../components/ui/Banner';
import { Card } from '../components/ui/Card';
import { ListRow } from '../components/ui/ListRow';
import { SectionTitle } from '../components/ui/SectionTitle';
import { hasWeekNumberDrafts } from '../domain/schedule/term';
import { createTermValues } from '../domain/schedule/termForm';
import { useTermForm } from '../hooks/useTermForm';

function TermForm({ capture }) {
  const { t } = useTranslation();
  const form = useTermForm(capture);
  const variant = hasWeekNumberDrafts(capture) ? 'weekNumbers' : 'weekly';
  const clearAction = {
    label: t('captureOptions.clear'),
    onPress: () => form.setValues(createTermValues(capture)),
  };

  return (
    <FormScreen form={form} title={t('captureOptions.term.title')}>
      <FormHint>{t(`captureOptions.term.${variant}.hint`)}</FormHint>
      {form.isRemembered && (
        <Banner
          icon={History}
          tone="accent"
          message={t('captureOptions.term.remembered')}
          action={clearAction}
        />
      )}
      <TermDatesCard form={form} startTitle={t(`captureOptions.term.${variant}.firstDay`)} />
      <SectionTitle>{t('captureOptions.term.breaks')}</SectionTitle>
      <BreaksCard form={form} />
      {form.isValid && <TermSummary capture={capture} term={form.values} />}
      {capture.term !== null && (
        <Card>
          <ListRow
            icon={Trash2}
            title={t('captureOptions.term.remove.label')}
            titleColor="error"
            onPress={form.removeTerm}
          />
        </Card>
      )}
    </FormScreen>
  );
}

/** Route params: `captureId`. */
export function TermScreen({ route }) {
  const { t } = useTranslation();

  return (
    <CaptureLoader captureId={route.params.captureId} title={t('captureOptions.term.title')}>
      {(capture) => <TermForm capture={capture} />}
    </CaptureLoader>
  );
}
