import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '../../context/SettingsContext';
import { isInDeviceCalendar } from '../../domain/drafts/updates';
import { findParticipantName, searchParticipantNames } from '../../domain/participants';
import { useExtractAgain } from '../../hooks/useExtractAgain';
import { spacing } from '../../theme/metrics';
import { Button } from '../ui/Button';
import { CardList } from '../ui/CardList';
import { OptionRow } from '../ui/OptionRow';
import { Screen } from '../ui/Screen';
import { SearchField } from '../ui/SearchField';
import { SectionTitle } from '../ui/SectionTitle';
import { Text } from '../ui/Text';

const MIN_SEARCHABLE_NAME_COUNT = 8;

/**
 * A screen named `title` that asks for the user's name in a roster, and extracts that row.
 * `listHeader` and `listFooter` are optional elements that scroll with the names.
 */
export function ParticipantPicker({ capture, title, listHeader, listFooter }) {
  const { t } = useTranslation();
  const settings = useSettings();
  const extractAgain = useExtractAgain(capture);
  const rememberedName = findParticipantName(capture, settings.participantName);
  const currentName = findParticipantName(capture, capture.participantName);
  const [initialName] = useState(currentName ?? rememberedName);
  const [selectedName, setSelectedName] = useState(initialName);
  const [query, setQuery] = useState('');
  const names = searchParticipantNames(capture, query, initialName);
  const initialNameDescription = currentName === null ? t('review.participant.remembered') : null;
  const hasSavedDrafts = capture.drafts.some(isInDeviceCalendar);

  const header = (
    <View style={styles.header}>
      {listHeader}
      <View style={styles.question}>
        <SectionTitle>{t('review.participant.question')}</SectionTitle>
        <Text variant="secondary" color="secondaryText">
          {hasSavedDrafts ? t('review.participant.savedMessage') : t('review.participant.message')}
        </Text>
      </View>
      {capture.participantNames.length >= MIN_SEARCHABLE_NAME_COUNT && (
        <SearchField label={t('review.participant.search')} value={query} onChange={setQuery} />
      )}
    </View>
  );

  const noMatchesMessage = (
    <Text color="secondaryText" align="center" style={styles.noMatches}>
      {t('review.participant.noMatches', { query })}
    </Text>
  );

  const confirmButton = (
    <Button
      label={t('review.participant.confirm')}
      disabled={!names.includes(selectedName)}
      onPress={() => extractAgain(selectedName)}
    />
  );

  return (
    <Screen title={title} footer={confirmButton} hasFooterDivider>
      <CardList
        items={names}
        keyExtractor={(name) => name}
        ListHeaderComponent={header}
        ListEmptyComponent={noMatchesMessage}
        ListFooterComponent={listFooter}
        ListFooterComponentStyle={styles.footer}
        renderRow={(name) => (
          <OptionRow
            label={name}
            description={name === initialName ? initialNameDescription : null}
            isSelected={name === selectedName}
            onSelect={() => setSelectedName(name)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  question: { gap: spacing.xs },
  noMatches: { paddingVertical: spacing.xl },
  footer: { paddingTop: spacing.md },
});
