import { useTranslation } from 'react-i18next';
import { getBestByStatus } from '../../domain/bestBy';
import useClockValue from '../../hooks/useClockValue';
import useFormatters from '../../hooks/useFormatters';
import useJarsLeftText from '../../hooks/useJarsLeftText';
import Badge from '../Badge';
import NextStepLayout from './NextStepLayout';

export default function ReminderCard({ pantryItem }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const jarsLeftText = useJarsLeftText(pantryItem);
  const { recipeId, name, bestBy } = pantryItem;
  const isPast = useClockValue((nowMs) => getBestByStatus(bestBy, nowMs) === 'past');
  const tone = isPast ? 'danger' : 'warning';
  const label = t(isPast ? 'pantry.pastBestBy' : 'pantry.bestBy', { date: formatDate(bestBy) });

  return (
    <NextStepLayout
      stripeColor={tone}
      recipeId={recipeId}
      title={name}
      detail={jarsLeftText}
      badge={<Badge tone={tone} label={label} />}
      actionLabel={t('nextStep.openUseSoon')}
      route={{ name: 'Pantry', params: { filter: 'useSoon' } }}
    />
  );
}
