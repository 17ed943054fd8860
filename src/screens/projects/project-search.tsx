import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { PROJECTS } from '../../presentation/words/projects';
import { EmptyState } from '../../ui/empty-state';
import { SearchField } from '../../ui/text-field';
import type { Summary } from './project-row';

const SEARCH_FROM = 2;

/** The search field, and the projects that have each of its words in their name, job or site. */
export function useProjectSearch(all: readonly Summary[]): { shown: readonly Summary[]; search: ReactNode } {
  const [query, setQuery] = useState('');
  if (all.length < SEARCH_FROM) return { shown: all, search: null };
  const words = query.toLowerCase().split(/\s+/);
  const shown = all.filter(({ name, job, site }) =>
    words.every((word) => `${name} ${job} ${site}`.toLowerCase().includes(word)),
  );
  const search = (
    <>
      <SearchField label={PROJECTS.search} value={query} onChange={setQuery} />
      {shown.length === 0 && <EmptyState icon={SearchX} {...PROJECTS.noMatch} />}
    </>
  );
  return { shown, search };
}
