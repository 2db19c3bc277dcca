import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/metrics';
import { TimetableIllustration } from '../illustrations/TimetableIllustration';
import { SourceImage } from '../sources/SourceImage';
import { Text } from '../ui/Text';

const MAX_PREVIEW_SIZE = 270;
const WINDOW_HEIGHT_FRACTION = 0.32;
const MAX_TEXT_LINE_COUNT = 12;
const SCAN_LINE_HEIGHT = 3;
const GRADIENT_HEIGHT = 80;
const SCAN_DURATION_MS = 2_000;

function ScanLine({ size }) {
  const { colors } = useTheme();
  const offset = useSharedValue(-GRADIENT_HEIGHT);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    // Under Reduce Motion, Reanimated jumps to the end value, which is outside the preview.
    offset.set(withRepeat(withTiming(size, { duration: SCAN_DURATION_MS }), -1));
  }, [offset, size]);

  return (
    <Animated.View style={[styles.scanLine, animatedStyle]}>
      <Svg width={size} height={GRADIENT_HEIGHT}>
        <Defs>
          <LinearGradient id="scanGradient" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.accent} stopOpacity={0} />
            <Stop offset="1" stopColor={colors.accent} stopOpacity={0.3} />
          </LinearGradient>
        </Defs>
        <Rect width={size} height={GRADIENT_HEIGHT} fill="url(#scanGradient)" />
        <Rect
          y={GRADIENT_HEIGHT - SCAN_LINE_HEIGHT}
          width={size}
          height={SCAN_LINE_HEIGHT}
          fill={colors.accent}
        />
      </Svg>
    </Animated.View>
  );
}

function SourceContent({ capture, size }) {
  const illustration = <TimetableIllustration width={size} />;

  if (capture.sourceKind === 'image') {
    return (
      <SourceImage fileName={capture.sourceUri} fallback={illustration} style={styles.image} />
    );
  }
  if (capture.sourceText) {
    return (
      <Text
        variant="secondary"
        color="secondaryText"
        numberOfLines={MAX_TEXT_LINE_COUNT}
        allowFontScaling={false}
        style={styles.text}
      >
        {capture.sourceText}
      </Text>
    );
  }
  return illustration;
}

/** The capture's source under a moving scan line. */
export function ScanAnimation({ capture }) {
  const { colors } = useTheme();
  const { height, fontScale } = useWindowDimensions();
  const size = Math.min(MAX_PREVIEW_SIZE, (height / fontScale) * WINDOW_HEIGHT_FRACTION);

  return (
    <View aria-hidden style={[{ backgroundColor: colors.card }, styles.frame]}>
      <View
        style={[{ width: size, height: size, backgroundColor: colors.background }, styles.preview]}
      >
        <SourceContent capture={capture} size={size} />
        <ScanLine size={size} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { padding: spacing.sm, borderRadius: radii.sheet },
  preview: { borderRadius: radii.card, overflow: 'hidden' },
  image: { flex: 1 },
  text: { margin: spacing.lg },
  scanLine: { position: 'absolute' },
});
