import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import { useExtractAgain } from '../../hooks/useExtractAgain';
import { NoEventsIllustration } from '../illustrations/NoEventsIllustration';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScreenContent } from '../ui/ScreenContent';
import { SourceCard } from './SourceCard';

/** Review of a capture without drafts. For a roster, changing the name replaces Retry. */
export function EmptyResult({ capture }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const extractAgain = useExtractAgain(capture);
  const isRoster = capture.participantNames.length > 0;
  const cause = isRoster ? 'noShifts' : 'noEvents';

  const retryAction = { icon: RotateCw, label: t('common.retry'), onPress: () => extractAgain() };
  const addAction = {
    icon: Plus,
    label: t('review.empty.addManually'),
    onPress: () => navigation.navigate('EditEvent', { captureId: capture.id }),
  };
  const changeNameAction = {
    icon: UserRound,
    label: t('review.empty.changeName'),
    onPress: () => navigation.navigate('Participant', { captureId: capture.id }),
  };
  const [primaryAction, secondaryAction] = isRoster
    ? [changeNameAction, addAction]
    : [addAction, retryAction];

  const footer = (
    <>
      <Button {...primaryAction} />
      <Button variant="secondary" size="medium" {...secondaryAction} />
    </>
  );

  return (
    <Screen title={t('review.title')} footer={footer}>
      <ScreenContent>
        <SourceCard capture={capture} />
        <EmptyState
          illustration={<NoEventsIllustration />}
          title={t(`review.empty.${cause}.title`, { name: capture.participantName })}
          message={t(`review.empty.${cause}.message`)}
        />
      </ScreenContent>
    </Screen>
  );
}
