import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RecentSearches } from '../../components/history/RecentSearches';
import { ScrollContent } from '../../components/Screen';
import { SearchForm } from '../../components/search/SearchForm';
import { HEADER_HEIGHT } from '../../lib/theme';

export default function SearchScreen(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={insets.top + HEADER_HEIGHT}
      style={styles.screen}
    >
      <ScrollContent>
        <SearchForm />
        <RecentSearches />
      </ScrollContent>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
