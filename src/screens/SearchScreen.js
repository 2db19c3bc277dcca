import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CaptureRow } from '../components/home/CaptureRow';
import { StatusIllustration } from '../components/illustrations/StatusIllustration';
import { CardList } from '../components/ui/CardList';
import { EmptyState } from '../components/ui/EmptyState';
import { QueryFallback } from '../components/ui/QueryFallback';
import { Screen } from '../components/ui/Screen';
import { SearchField } from '../components/ui/SearchField';
import { useCaptureSearch } from '../hooks/useCaptureSummaries';

export function SearchScreen() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const { query, summaries, isComplete } = useCaptureSearch(searchText);

  const emptyState = (
    <EmptyState
      illustration={<StatusIllustration icon={SearchX} tone="accent" />}
      title={t('home.search.emptyTitle')}
      message={t('home.search.emptyMessage')}
    />
  );

  return (
    <Screen title={t('home.search.title')}>
      <SearchField
        autoFocus
        label={t('home.search.label')}
        value={searchText}
        isAboveList
        onChange={setSearchText}
      />
      <CardList
        items={summaries}
        renderRow={(summary) => <CaptureRow summary={summary} />}
        ListEmptyComponent={isComplete ? emptyState : <QueryFallback query={query} />}
      />
    </Screen>
  );
}
