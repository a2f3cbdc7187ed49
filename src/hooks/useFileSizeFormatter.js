import { useTranslation } from 'react-i18next';
import useFormatters from './useFormatters';

const BYTES_PER_MEGABYTE = 1_000_000;

/** Returns `formatFileSize(sizeBytes)`, which rounds up to a tenth of a megabyte. */
export default function useFileSizeFormatter() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (sizeBytes) => {
    const megabytes = Math.ceil((sizeBytes * 10) / BYTES_PER_MEGABYTE) / 10;
    return t('backup.megabytes', { amount: formatNumber(megabytes) });
  };
}
