import { useTranslation } from 'react-i18next';
import useFormatters from '../../hooks/useFormatters';
import Banner from '../Banner';

/** Explains a result of findProcessShortfall. `gauge` is the one that the batch recorded. */
export default function ProcessShortfallBanner({ shortfall: { reason, schedule }, gauge }) {
  const { t } = useTranslation();
  const { formatMinutes, formatPressure } = useFormatters();
  if (reason === 'untested') {
    return <Banner tone="warning" message={t('import.shortfall.untested')} isAnnounced />;
  }
  const values = {
    ...(reason === 'minutes' && { time: formatMinutes(schedule.processMinutes) }),
    ...(reason === 'psi' && {
      pressure: formatPressure(schedule.psi),
      gauge: t(`common.gauge.${gauge}`),
    }),
  };
  return (
    <Banner
      tone="danger"
      title={t('import.shortfall.title')}
      message={t(`import.shortfall.${reason}`, values)}
      isAnnounced
    />
  );
}
