import { useTranslation } from 'react-i18next';
import useFormatters from '../../hooks/useFormatters';
import Banner from '../Banner';
import FigureRow from '../FigureRow';
import TitledCard from '../TitledCard';

/** The counts of a backup or of the current data. `omissionReason` explains omitted photos. */
export default function DataSummaryCard({ summary, omissionReason, children, ...cardProps }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const figures = [
    { label: t('backup.batches'), value: formatNumber(summary.batchCount) },
    { label: t('backup.photos'), value: formatNumber(summary.photoCount) },
    { label: t('backup.jars'), value: formatNumber(summary.jarCount) },
  ];

  return (
    <TitledCard {...cardProps}>
      <FigureRow figures={figures} />
      {children}
      {summary.omittedPhotoCount > 0 && (
        <Banner
          tone="warning"
          title={t('backup.omittedPhotos', { amount: formatNumber(summary.omittedPhotoCount) })}
          message={omissionReason}
        />
      )}
    </TitledCard>
  );
}
