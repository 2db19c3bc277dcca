import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';

import { useExtractAgain } from '../../hooks/useExtractAgain';
import { NoEventsIllustration } from '../illustrations/NoEventsIllustration';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScreenContent } from '../ui/ScreenContent';
import { SourceCard } from './SourceCard';

/** Review of a capture without drafts. For a roster it also offers another name. */
export function EmptyResult({ capture }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const extractAgain = useExtractAgain(capture);
  const isRoster = capture.participantNames.length > 0;
  const textKey = isRoster ? 'review.noShifts' : 'review.empty';

  const footer = (
    <>
      <Button
        icon={Plus}
        label={t('review.empty.addManually')}
        onPress={() => navigation.navigate('EditEvent', { captureId: capture.id })}
      />
      <Button
        variant="secondary"
        size="medium"
        icon={RotateCw}
        label={t('common.retry')}
        onPress={() => extractAgain()}
      />
    </>
  );

  return (
    <Screen title={t('review.title')} footer={footer}>
      <ScreenContent>
        <SourceCard capture={capture} />
        <EmptyState
          illustration={<NoEventsIllustration />}
          title={t(`${textKey}.title`, { name: capture.participantName })}
          message={t(`${textKey}.message`)}
        >
          {isRoster && (
            <Button
              variant="plain"
              label={t('review.noShifts.changeName')}
              onPress={() => navigation.navigate('Participant', { captureId: capture.id })}
            />
          )}
        </EmptyState>
      </ScreenContent>
    </Screen>
  );
}
