import Folder from 'lucide-react-native/icons/folder';
import Globe from 'lucide-react-native/icons/globe';
import Image from 'lucide-react-native/icons/image';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';

const ICON_BY_SOURCE_APP = { photos: Image, files: Folder, mail: Mail, browser: Globe };

export function SourceAppTabs({ value, onChange }) {
  const { t } = useTranslation();

  return (
    <ChipRow role="tablist">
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
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  tab: { flexGrow: 1 },
});
