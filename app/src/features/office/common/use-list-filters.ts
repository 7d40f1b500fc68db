import { useNavigation, useRoute, type NavigationProp } from '@react-navigation/native';
import { useEffect } from 'react';
import type { z } from 'zod';
import { useSearch, type Search } from '../../../components/search-field';
import type { ListParams } from './routes';

interface ListFilters<Filters> {
  filters: Partial<Filters> & { q?: string };
  /** Changes the given filters. `undefined` clears one. */
  setFilters: (changes: Partial<Filters>) => void;
  search: Search;
}

/** A tab's search and filters, kept in its address. What an address gets wrong is left out. */
export function useListFilters<Schema extends z.ZodObject<Record<string, z.ZodType>>>(
  schema: Schema,
): ListFilters<z.output<Schema>> {
  const navigation = useNavigation<NavigationProp<Record<string, ListParams>>>();
  const params: ListParams = (useRoute().params as ListParams | undefined) ?? {};
  const search = useSearch(params.q);
  const { q } = search;
  useEffect(() => navigation.setParams({ q }), [navigation, q]);

  const chosen = Object.entries(schema.shape).map(([name, field]) => [
    name,
    params[name] ? field.safeParse(params[name]).data : undefined,
  ]);
  return {
    filters: { ...(Object.fromEntries(chosen) as Partial<z.output<Schema>>), q },
    setFilters(changes) {
      const asText = Object.entries(changes as Record<string, string | boolean | undefined>).map(
        ([name, value]) => [name, value?.toString()],
      );
      navigation.setParams(Object.fromEntries(asText) as ListParams);
    },
    search,
  };
}
