import { useTranslation } from 'react-i18next';
import { getSealCheckTimes } from '../../domain/sealCheck';
import useFormatters from '../../hooks/useFormatters';
import useSealStatus from '../../hooks/useSealStatus';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import JarSummary from '../JarSummary';
import BatchBadges from './BatchBadges';

export default function BatchSummaryCard({ batch, onCheckSealsPress }) {
  const { t } = useTranslation();
  const { formatDate, formatDateTime, formatJarCount } = useFormatters();
  const sealStatus = useSealStatus(batch);

  return (
    <Card stripeColor={sealStatus.tone}>
      <JarSummary
        recipeId={batch.recipeId}
        artworkSize={88}
        title={formatJarCount(batch.jarCount, batch.jarSize)}
        detail={t('batch.cannedOn', { date: formatDate(batch.date) })}
      >
        <BatchBadges sealStatus={sealStatus} origin={batch.origin} />
      </JarSummary>
      {batch.sealState === 'pending' && (
        <>
          <AppText color="secondaryText">
            {sealStatus.isCooling
              ? t('batch.seals.opensAt', { time: formatDateTime(getSealCheckTimes(batch).opensAt) })
              : t('batch.seals.dueHint')}
          </AppText>
          <Button
            variant={sealStatus.isCooling ? 'secondary' : 'primary'}
            label={t('batch.seals.check')}
            onPress={onCheckSealsPress}
          />
        </>
      )}
      {batch.sealState === 'checked' && batch.sealedCount < batch.jarCount && (
        <Button variant="secondary" label={t('sealCheck.title')} onPress={onCheckSealsPress} />
      )}
    </Card>
  );
}
