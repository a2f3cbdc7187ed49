import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { recipes } from '../content';
import { matchesSearchQuery } from '../domain/searchText';
import { DEFAULT_LANGUAGE_TAG } from '../i18n/languages';
import useFormatters from './useFormatters';

/** Returns the recipes whose name, other names or English name match `query`, sorted by name. */
export default function useRecipeSearch(query) {
  const { t } = useTranslation();
  const { compareText } = useFormatters();

  return useMemo(() => {
    const getNames = ({ name, otherNames }) =>
      [t(name), t(otherNames), t(name, { lng: DEFAULT_LANGUAGE_TAG })].join(' ');
    return recipes
      .filter((recipe) => matchesSearchQuery(getNames(recipe), query))
      .sort((first, second) => compareText(t(first.name), t(second.name)));
  }, [compareText, query, t]);
}
