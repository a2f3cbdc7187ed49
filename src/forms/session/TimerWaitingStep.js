import { useTranslation } from 'react-i18next';
import CannerArtwork from '../../components/artwork/CannerArtwork';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import NumberedList from '../../components/NumberedList';
import RichText from '../../components/RichText';
import { canGoBack } from '../../domain/session/reducer';
import { getTimerCondition, isTimerRestart } from '../../domain/session/timer';
import useSessionAction from '../../hooks/useSessionAction';
import useTimerValues from '../../hooks/useTimerValues';
import { getConditionKeys } from './conditionKeys';
import DelayedButton from './DelayedButton';
import ScheduleFigures from './ScheduleFigures';
import StepFrame from './StepFrame';

/** The vent or process step before its start condition is met. */
export default function TimerWaitingStep({ session }) {
  const { t } = useTranslation();
  const { dispatch, hasSaveFailed } = useSessionAction(session);
  const values = useTimerValues(session);
  const keys = getConditionKeys(session);
  const condition = getTimerCondition(session);
  const isRestart = isTimerRestart(session);
  const isFirstTimer = canGoBack(session);

  const actions = (
    <DelayedButton
      icon="play"
      label={t(keys.start, values)}
      onPress={() => dispatch('startTimer')}
    />
  );

  return (
    <StepFrame session={session} hasSaveFailed={hasSaveFailed} actions={actions}>
      {isRestart ? (
        <Banner
          tone="warning"
          icon="refresh"
          message={t('session.timer.restart', values)}
          isAnnounced
        />
      ) : (
        <CannerArtwork session={session} />
      )}
      {isRestart && condition === 'pressure' && (
        <Banner message={t('session.timer.ventAgainNote')}>
          <Button
            variant="secondary"
            label={t('session.timer.ventAgain')}
            isCompact
            onPress={() => dispatch('repeatVent')}
          />
        </Banner>
      )}
      {condition !== 'steam' && <ScheduleFigures session={session} />}
      <Card>
        <NumberedList>
          {isFirstTimer && <RichText variant="step" i18nKey="session.timer.load" />}
          <RichText variant="step" i18nKey={keys.prepare} values={values} />
          <RichText variant="step" i18nKey={keys.heat} values={values} />
          <RichText variant="step" i18nKey="session.timer.startAfter" values={values} />
        </NumberedList>
      </Card>
      {isFirstTimer && (
        <Button variant="text" label={t('session.previous')} onPress={() => dispatch('goBack')} />
      )}
    </StepFrame>
  );
}
