import { useTranslation } from 'react-i18next';
import { getBestByStatus } from '../../domain/bestBy';
import useClockValue from '../../hooks/useClockValue';
import useFormatters from '../../hooks/useFormatters';
import Badge from '../Badge';
import NextStepLayout from './NextStepLayout';

export default function ReminderCard({ pantryItem }) {
  const { t } = useTranslation();
  const { formatDate, formatJarCount } = useFormatters();
  const { recipeId, name, jarsLeft, jarSize, bestBy } = pantryItem;
  const isPast = useClockValue((nowMs) => getBestByStatus(bestBy, nowMs) === 'past');
  const tone = isPast ? 'danger' : 'warning';
  const label = t(isPast ? 'pantry.pastBestBy' : 'pantry.bestBy', { date: formatDate(bestBy) });

  return (
    <NextStepLayout
      stripeColor={tone}
      recipeId={recipeId}
      title={name}
      detail={t('pantry.jarsLeft', { jars: formatJarCount(jarsLeft, jarSize) })}
      badge={<Badge tone={tone} label={label} />}
      actionLabel={t('nextStep.openUseSoon')}
      route={{ name: 'Pantry', params: { filter: 'useSoon' } }}
    />
  );
}
