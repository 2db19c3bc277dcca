import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { ScreenContent } from '../ui/ScreenContent';
import { Text } from '../ui/Text';
import { InboxScreenIllustration, ReviewScreenIllustration } from './AppScreenIllustrations';
import { PhoneFrame } from './PhoneFrame';
import { ShareSheetIllustration } from './ShareSheetIllustration';
import { SourceAppIllustration } from './SourceAppIllustration';

const ILLUSTRATION_BY_STEP = {
  share: SourceAppIllustration,
  choose: ShareSheetIllustration,
  import: InboxScreenIllustration,
  save: ReviewScreenIllustration,
};

export const GUIDE_STEPS = Object.keys(ILLUSTRATION_BY_STEP);

export function GuideStep({ step, sourceApp }) {
  const { t } = useTranslation();
  const Illustration = ILLUSTRATION_BY_STEP[step];
  const keyPrefix = step === 'share' ? `guide.steps.share.${sourceApp}` : `guide.steps.${step}`;
  const position = { number: GUIDE_STEPS.indexOf(step) + 1, total: GUIDE_STEPS.length };

  return (
    <ScreenContent>
      <PhoneFrame>
        <Illustration sourceApp={sourceApp} />
      </PhoneFrame>
      <View style={styles.titles}>
        <Text variant="secondary" weight="semibold" color="accent">
          {t('guide.stepPosition', position)}
        </Text>
        <Text role="heading" variant="display">
          {t(`${keyPrefix}.title`)}
        </Text>
      </View>
      <Text color="secondaryText">{t(`${keyPrefix}.text`, { context: Platform.OS })}</Text>
    </ScreenContent>
  );
}

const styles = StyleSheet.create({
  titles: { gap: spacing.xs, marginTop: spacing.sm },
});
