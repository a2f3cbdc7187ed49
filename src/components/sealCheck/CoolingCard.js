import { useTranslation } from 'react-i18next';
import { getSealCheckTimes } from '../../domain/sealCheck';
import useCoolingStatus from '../../hooks/useCoolingStatus';
import useFormatters from '../../hooks/useFormatters';
import AppText from '../AppText';
import Banner from '../Banner';
import Card from '../Card';
import ProgressBar from '../ProgressBar';
import RichText from '../RichText';
import JarGroup from './JarGroup';

export default function CoolingCard({ batch }) {
  const { t } = useTranslation();
  const { formatDateTime, formatDuration } = useFormatters();
  const { remainingMs, progress } = useCoolingStatus(batch);
  const { opensAt, deadlineAt } = getSealCheckTimes(batch);

  return (
    <Card>
      <JarGroup recipeId={batch.recipeId} tone="info" icon="time-outline" />
      <AppText role="timer" variant="cardTitle" isCentered>
        {t('sealCheck.readyIn', { time: formatDuration(remainingMs) })}
      </AppText>
      <ProgressBar progress={progress} label={t('batch.seals.cooling')} />
      <RichText i18nKey="sealCheck.cooling" values={{ time: formatDateTime(opensAt) }} />
      <Banner message={t('sealCheck.deadline', { deadline: formatDateTime(deadlineAt) })} />
    </Card>
  );
}
