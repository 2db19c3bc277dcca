import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { spacing } from '../../theme/metrics';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { screenListProps } from '../ui/ScreenContent';
import { ErrorViewsContext } from './ErrorViewsContext';

// Keeps the caret above the footer, which rests on the keyboard and is 84 points at 200% text.
const CARET_BOTTOM_OFFSET = 108;
// Keeps a field visible above its error.
const ERROR_TOP_OFFSET = 140;

function measureTop(view, ancestorView) {
  return new Promise((resolve) => view.measureLayout(ancestorView, (_left, top) => resolve(top)));
}

/** The screen of a `useForm` result. A rejected submit scrolls to the topmost FormError. */
export function FormScreen({ form, title, headerRight, submitLabel, children }) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const [errorViews] = useState(() => new Set());

  const scrollToFirstError = useEffectEvent(async () => {
    const tops = await Promise.all(
      [...errorViews].map((view) => measureTop(view, contentRef.current)),
    );
    const y = Math.max(0, Math.min(...tops) - ERROR_TOP_OFFSET);
    scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
  });

  useEffect(() => {
    if (form.rejectedSubmitCount > 0) {
      scrollToFirstError();
    }
  }, [form.rejectedSubmitCount]);

  const footer = (
    <Button label={submitLabel ?? t('common.save')} onPress={() => form.submitForm()} />
  );

  return (
    <Screen title={title} headerRight={headerRight} footer={footer} isKeyboardAware>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={CARET_BOTTOM_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={screenListProps.contentContainerStyle}
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <ErrorViewsContext value={errorViews}>{children}</ErrorViewsContext>
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md },
});
