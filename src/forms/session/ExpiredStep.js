import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import UnprocessedFoodAdvice from '../../components/session/UnprocessedFoodAdvice';
import { MAX_IDLE_TIME } from '../../domain/session/timer';
import useAbandonSession from '../../hooks/useAbandonSession';
import useAnnouncement from '../../hooks/useAnnouncement';
import useFormatters from '../../hooks/useFormatters';
import DelayedButton from './DelayedButton';
import StepFrame from './StepFrame';

/** Replaces any step once the two-hour rule applies. The session can only end, without a batch. */
export default function ExpiredStep({ session }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const { abandon, hasSaveFailed } = useAbandonSession(session);
  useAnnouncement(t('session.expired.title'));

  return (
    <StepFrame
      session={session}
      hasSaveFailed={hasSaveFailed}
      actions={<DelayedButton label={t('session.expired.end')} onPress={() => abandon()} />}
    >
      <Card stripeColor="danger">
        <AppText role="heading" aria-level={2} variant="screenTitle">
          {t('session.expired.title')}
        </AppText>
        <AppText variant="step">
          {t('session.expired.body', { idleLimit: formatQuantity(MAX_IDLE_TIME) })}
        </AppText>
      </Card>
      <UnprocessedFoodAdvice />
      <Button
        variant="text"
        label={t('session.expired.addPastBatch')}
        onPress={() => abandon('PastBatch')}
      />
    </StepFrame>
  );
}
