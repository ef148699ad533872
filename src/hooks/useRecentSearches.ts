import { useStore } from 'zustand';
import { useServices } from '../context/AppContext';
import { addRecentSearch } from '../domain/search';

export function useRecentSearches() {
  const { stores, createId } = useServices();
  const store = stores.recentSearches;
  return {
    searches: useStore(store),
    addSearch(query: string) {
      const search = { id: createId(), query, createdAt: new Date().toISOString() };
      void store.update((searches) => addRecentSearch(searches, search));
    },
    removeSearch(id: string) {
      void store.update((searches) => searches.filter((search) => search.id !== id));
    },
    clearSearches: () => void store.update(() => []),
  };
}
