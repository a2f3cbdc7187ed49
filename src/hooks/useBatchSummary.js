import useFormatters from './useFormatters';

/** Returns a function that formats a batch's jars and date: "7 pints · Aug 13, 2027". */
export default function useBatchSummary() {
  const { formatDate, formatJarCount, joinDetails } = useFormatters();
  return (batch) =>
    joinDetails([formatJarCount(batch.jarCount, batch.jarSize), formatDate(batch.date)]);
}
