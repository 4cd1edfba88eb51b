import { useTranslatedQuery } from './translated-query';

/** @typedef {import('@/services/api/schema').components['schemas']} Schemas */
/**
 * @template Entry
 * @typedef {import('@tanstack/react-query').UseQueryResult<Entry[]>} ListQuery
 */

export const CATALOG_QUERY_KEY = ['catalog'];

const useCatalogListQuery = (path) => useTranslatedQuery(CATALOG_QUERY_KEY, path);

/** @returns {ListQuery<Schemas['Template']>} */
export const useTemplatesQuery = () => useCatalogListQuery('/templates');

/** @returns {ListQuery<Schemas['Style']>} */
const useStylesQuery = () => useCatalogListQuery('/styles');

/** @returns {ListQuery<Schemas['CaptionLanguage']>} */
export const useCaptionLanguagesQuery = () => useCatalogListQuery('/caption-languages');

/** @returns {ListQuery<Schemas['StoryIdea']>} */
export const useStoryIdeasQuery = () => useCatalogListQuery('/story-ideas');

const combineQueryStates = (queries) => ({
  isPaused: queries.some((query) => query.isPaused),
  isFetching: queries.some((query) => query.isFetching),
  isError: queries.some((query) => query.isError),
  error: queries.find((query) => query.isError)?.error,
  refetch: () => queries.forEach((query) => query.refetch()),
});

/**
 * The templates and the styles together. Until both have data, `fallbackQuery` is their combined
 * state, for QueryFallback.
 */
export function useCatalog() {
  const templatesQuery = useTemplatesQuery();
  const stylesQuery = useStylesQuery();
  const emptyQueries = [templatesQuery, stylesQuery].filter((query) => !query.data);

  return {
    templates: templatesQuery.data,
    artStyles: stylesQuery.data,
    fallbackQuery: emptyQueries.length > 0 ? combineQueryStates(emptyQueries) : undefined,
  };
}
