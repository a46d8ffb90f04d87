import type { ReactNode } from 'react';

import { RecentSearches } from '../../components/history/RecentSearches';
import { ScrollContent } from '../../components/Screen';
import { SearchForm } from '../../components/search/SearchForm';

export default function SearchScreen(): ReactNode {
  return (
    <ScrollContent>
      <SearchForm />
      <RecentSearches />
    </ScrollContent>
  );
}
