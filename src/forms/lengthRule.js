import { countCharacters } from '../domain/limits';

/** Returns the react-hook-form rules of a text field with at most `limit` characters. */
export function createLengthRule(t, limit) {
  return {
    validate: (text) => countCharacters(text.trim()) <= limit || t('common.tooLong', { limit }),
  };
}
