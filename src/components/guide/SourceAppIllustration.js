import FileText from 'lucide-react-native/icons/file-text';
import Globe from 'lucide-react-native/icons/globe';
import Mail from 'lucide-react-native/icons/mail';
import Share from 'lucide-react-native/icons/share';
import Share2 from 'lucide-react-native/icons/share-2';
import { Platform, StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../theme/metrics';
import { TimetableIllustration } from '../illustrations/TimetableIllustration';
import { IconTile } from '../ui/IconTile';
import { IllustrationRow } from './IllustrationRow';
import { TapHighlight } from './TapHighlight';

const TOOLBAR_TILES = {
  files: { icon: FileText, tone: 'orange' },
  mail: { icon: Mail, tone: 'purple' },
  browser: { icon: Globe, tone: 'teal' },
};

/** A schedule open in `sourceApp`. `children` cover its lower part; the default is Share. */
export function SourceAppIllustration({ sourceApp, children }) {
  const { colors } = useTheme();
  const toolbarTile = TOOLBAR_TILES[sourceApp];

  return (
    <View style={[{ backgroundColor: colors.divider }, styles.screen]}>
      {toolbarTile && (
        <View style={[{ backgroundColor: colors.background }, styles.toolbar]}>
          <IllustrationRow leading={<IconTile {...toolbarTile} />} />
        </View>
      )}
      <View style={styles.page}>
        <TimetableIllustration width={200} height={toolbarTile ? 210 : 170} />
      </View>
      <View style={styles.overlay}>
        {children ?? (
          <View style={styles.shareButton}>
            <TapHighlight icon={Platform.OS === 'android' ? Share2 : Share} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  toolbar: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
  page: { alignItems: 'center', paddingTop: spacing.xl },
  overlay: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  shareButton: { alignSelf: 'flex-start', margin: spacing.lg },
});
