import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { GUIDE_STEPS, GuideStep } from '../components/guide/GuideStep';
import { PageIndicator } from '../components/guide/PageIndicator';
import { SourceAppTabs } from '../components/guide/SourceAppTabs';
import { Button } from '../components/ui/Button';
import { Pager } from '../components/ui/Pager';
import { Screen } from '../components/ui/Screen';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import { useGuideLanguage } from '../hooks/useGuideLanguage';
import { createI18n, LANGUAGES } from '../locales/i18n';
import { COMPACT_MAX_FONT_SCALE, spacing } from '../theme/metrics';

const LANGUAGE_OPTIONS = LANGUAGES.map(({ code, shortName }) => ({
  value: code,
  label: shortName,
}));

function GuideContent({ language, onLanguageChange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [sourceApp, setSourceApp] = useState('photos');
  const [stepIndex, setStepIndex] = useState(0);
  const isLastStep = stepIndex === GUIDE_STEPS.length - 1;

  function selectSourceApp(selectedApp) {
    setSourceApp(selectedApp);
    setStepIndex(0);
  }

  const languageSwitch = (
    <SegmentedControl
      label={t('settings.guideLanguage')}
      options={LANGUAGE_OPTIONS}
      value={language}
      maxFontScale={COMPACT_MAX_FONT_SCALE}
      style={styles.languageSwitch}
      onChange={onLanguageChange}
    />
  );
  const footer = (
    <>
      <PageIndicator pageCount={GUIDE_STEPS.length} pageIndex={stepIndex} />
      <Button
        label={isLastStep ? t('common.done') : t('guide.next')}
        onPress={() => (isLastStep ? navigation.goBack() : setStepIndex(stepIndex + 1))}
      />
    </>
  );

  return (
    <Screen title={t('guide.title')} headerRight={languageSwitch} footer={footer}>
      <SourceAppTabs value={sourceApp} onChange={selectSourceApp} />
      <Pager
        key={sourceApp}
        pages={GUIDE_STEPS}
        pageIndex={stepIndex}
        renderPage={(step) => <GuideStep step={step} sourceApp={sourceApp} />}
        onPageIndexChange={setStepIndex}
      />
    </Screen>
  );
}

/** The Guide has a language of its own, so it has its own translation provider. */
export function GuideScreen() {
  const [language, setLanguage] = useGuideLanguage();
  const i18n = useMemo(() => createI18n(language), [language]);

  return (
    <I18nextProvider i18n={i18n}>
      <GuideContent language={language} onLanguageChange={setLanguage} />
    </I18nextProvider>
  );
}

const styles = StyleSheet.create({
  languageSwitch: { width: 104, marginRight: spacing.md },
});
