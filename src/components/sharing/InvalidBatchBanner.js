import { useTranslation } from 'react-i18next';
import { MAX_BATCH_FILE_BYTES, MAX_JAR_COUNT, MIN_JAR_COUNT } from '../../domain/limits';
import useFormatters from '../../hooks/useFormatters';
import Banner from '../Banner';

/** Explains a refusal of parseBatchPayload. */
export default function InvalidBatchBanner({ errorCode, fieldName }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const message = t(`import.errors.${errorCode}`, {
    fieldName,
    min: formatNumber(MIN_JAR_COUNT),
    max: formatNumber(MAX_JAR_COUNT),
    megabytes: formatNumber(MAX_BATCH_FILE_BYTES / 1_000_000),
  });
  return <Banner tone="danger" title={t('import.invalid')} message={message} isAnnounced />;
}
