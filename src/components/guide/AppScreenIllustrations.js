import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { sourceKindStyles } from '../sources/sourceKindStyles';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { IllustrationRow } from './IllustrationRow';
import { TapHighlight } from './TapHighlight';

const SOURCE_KIND_BY_APP = { photos: 'image', files: 'pdf', mail: 'pdf', browser: 'link' };
const EVENT_TONES = ['blue', 'teal', 'purple'];

function DrawnScreen({ title, children }) {
  return (
    <View style={styles.screen}>
      <Text variant="header" align="center" allowFontScaling={false}>
        {title}
      </Text>
      {children}
    </View>
  );
}

export function InboxScreenIllustration({ sourceApp }) {
  const { t } = useTranslation();

  return (
    <DrawnScreen title={t('inbox.title')}>
      <Card>
        <IllustrationRow
          leading={<IconTile {...sourceKindStyles[SOURCE_KIND_BY_APP[sourceApp]]} />}
          trailing={<TapHighlight label={t('inbox.import')} />}
        />
        <IllustrationRow leading={<IconTile icon={sourceKindStyles.text.icon} />} />
        <IllustrationRow leading={<IconTile icon={sourceKindStyles.image.icon} />} />
      </Card>
    </DrawnScreen>
  );
}

export function ReviewScreenIllustration() {
  const { t } = useTranslation();

  return (
    <DrawnScreen title={t('review.title')}>
      <Card>
        {EVENT_TONES.map((tone) => (
          <IllustrationRow key={tone} leading={<IconTile icon={Check} tone={tone} />} />
        ))}
      </Card>
      <TapHighlight icon={CalendarPlus} label={t('calendar.actions.none')} />
    </DrawnScreen>
  );
}

const styles = StyleSheet.create({
  screen: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xl },
});
