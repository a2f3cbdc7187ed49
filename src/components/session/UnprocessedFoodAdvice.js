import { useTranslation } from 'react-i18next';
import { BOIL_BEFORE_TASTING, REFRIGERATED_LIFE } from '../../domain/session/preparation';
import { MAX_IDLE_TIME } from '../../domain/session/timer';
import useFormatters from '../../hooks/useFormatters';
import Banner from '../Banner';

/** What to do with filled jars whose process the session never confirmed. */
export default function UnprocessedFoodAdvice() {
  const { t } = useTranslation();
  const { formatValues } = useFormatters();
  const limits = formatValues({
    idleLimit: MAX_IDLE_TIME,
    storageLimit: REFRIGERATED_LIFE,
    boilTime: BOIL_BEFORE_TASTING,
  });
  return (
    <>
      <Banner tone="danger" icon="trash-outline" message={t('session.advice.leftOut', limits)} />
      <Banner
        tone="warning"
        icon="snow-outline"
        message={t('session.advice.refrigerated', limits)}
      />
      <Banner icon="time-outline" message={t('session.advice.timed')} />
    </>
  );
}
