import Folder from 'lucide-react-native/icons/folder';
import Globe from 'lucide-react-native/icons/globe';
import Image from 'lucide-react-native/icons/image';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { SCREEN_GUTTER } from '../../theme/metrics';
import { Chip } from '../ui/Chip';

const ICON_BY_SOURCE_APP = { photos: Image, files: Folder, mail: Mail, browser: Globe };

export function SourceAppTabs({ value, onChange }) {
  const { t } = useTranslation();

  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.tabs}
    >
      {Object.entries(ICON_BY_SOURCE_APP).map(([sourceApp, icon]) => (
        <Chip
          key={sourceApp}
          role="tab"
          aria-selected={sourceApp === value}
          icon={icon}
          label={t(`guide.sourceApps.${sourceApp}`)}
          tone={sourceApp === value ? 'accent' : undefined}
          style={styles.tab}
          onPress={() => onChange(sourceApp)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  tabs: { flexGrow: 1, gap: 6, paddingHorizontal: SCREEN_GUTTER },
  tab: { flexGrow: 1 },
});
