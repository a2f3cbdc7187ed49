import { useContext } from 'react';
import { FormattersContext } from './contexts';

/** Returns the formatters for the active language and unit. */
export default function useFormatters() {
  return useContext(FormattersContext);
}
