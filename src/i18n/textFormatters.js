import { isolateDirection } from './bidi';

export function createTextFormatters({ t, language: { isRtl, detailSeparator = ' · ' } }) {
  return {
    /** Joins short facts on one line and skips the empty ones: "7 pints · Aug 13". */
    joinDetails: (details) => details.filter(Boolean).join(detailSeparator),
    /** Without isolation, Arabic text around the lot 270814-2 displays it as 2-270814. */
    formatLot: (lot) => t('batch.lotValue', { lot: isRtl ? isolateDirection(lot) : lot }),
  };
}
