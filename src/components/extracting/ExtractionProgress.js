import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { EXTRACTION_STEPS } from '../../hooks/useExtraction';
import { radii, spacing } from '../../theme/metrics';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { ScanAnimation } from './ScanAnimation';

function StepRow({ label, isComplete, isActive }) {
  const { colors, tones } = useTheme();
  const backgroundColor = isComplete ? tones.success.background : colors.card;

  return (
    <View accessible aria-busy={isActive} style={styles.step}>
      <View style={[!isActive && { backgroundColor }, styles.indicator]}>
        {isComplete && <Icon icon={Check} size="xs" color="success" strokeWidth={3} />}
        {isActive && <ActivityIndicator color={colors.accent} />}
      </View>
      <Text
        weight={isActive ? 'semibold' : 'regular'}
        color={isActive || isComplete ? 'text' : 'secondaryText'}
        style={styles.stepLabel}
      >
        {label}
      </Text>
    </View>
  );
}

export function ExtractionProgress({ capture, activeStep }) {
  const { t } = useTranslation();
  const activeIndex = EXTRACTION_STEPS.indexOf(activeStep);

  return (
    <View style={styles.container}>
      <ScanAnimation capture={capture} />
      <View style={styles.titles}>
        <Text role="heading" variant="display" align="center">
          {t('extracting.heading')}
        </Text>
        <Text variant="secondary" color="secondaryText" align="center">
          {t('extracting.subheading')}
        </Text>
      </View>
      <View style={styles.steps}>
        {EXTRACTION_STEPS.map((step, index) => (
          <StepRow
            key={step}
            label={t(`extracting.${index < activeIndex ? 'completedSteps' : 'steps'}.${step}`, {
              context: capture.sourceKind,
            })}
            isComplete={index < activeIndex}
            isActive={index === activeIndex}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
  titles: { gap: spacing.xs },
  steps: { gap: spacing.md, minWidth: 230 },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stepLabel: { flexShrink: 1 },
  indicator: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
