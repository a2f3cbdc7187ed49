import { useTranslation } from 'react-i18next';
import { getSealCheckTimes } from '../../domain/sealCheck';
import useClockValue from '../../hooks/useClockValue';
import useCoolingStatus from '../../hooks/useCoolingStatus';
import useFormatters from '../../hooks/useFormatters';
import Badge from '../Badge';
import ProgressBar from '../ProgressBar';
import NextStepLayout from './NextStepLayout';

export default function SealCheckCard({ batch }) {
  const { t } = useTranslation();
  const { formatDateTime, formatDuration, formatJarCount } = useFormatters();
  const { remainingMs, progress } = useCoolingStatus(batch);
  const { deadlineAt } = getSealCheckTimes(batch);
  const isPastDeadline = useClockValue((nowMs) => nowMs > deadlineAt);

  const layoutProps = {
    recipeId: batch.recipeId,
    title: batch.name,
    route: { name: 'SealCheck', params: { batchId: batch.id } },
  };

  if (remainingMs > 0) {
    return (
      <NextStepLayout
        {...layoutProps}
        stripeColor="info"
        detail={t('sealCheck.readyIn', { time: formatDuration(remainingMs) })}
        actionLabel={t('nextStep.openSealCheck')}
      >
        <ProgressBar progress={progress} label={t('batch.seals.cooling')} />
      </NextStepLayout>
    );
  }
  return (
    <NextStepLayout
      {...layoutProps}
      stripeColor="warning"
      detail={
        isPastDeadline
          ? formatJarCount(batch.jarCount, batch.jarSize)
          : t('nextStep.checkBy', { deadline: formatDateTime(deadlineAt) })
      }
      badge={<Badge tone="warning" icon="time-outline" label={t('nextStep.checkReady')} />}
      actionLabel={t('batch.seals.check')}
    />
  );
}
