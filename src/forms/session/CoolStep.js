import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import CannerArtwork from '../../components/artwork/CannerArtwork';
import Button from '../../components/Button';
import Card from '../../components/Card';
import NumberedList from '../../components/NumberedList';
import { canLeaveCoolStep } from '../../domain/session/reducer';
import useClockValue from '../../hooks/useClockValue';
import useSessionAction from '../../hooks/useSessionAction';
import useTimerValues from '../../hooks/useTimerValues';
import AlarmBanner from './AlarmBanner';
import DelayedButton from './DelayedButton';
import StepFrame from './StepFrame';
import TimeCompleteCard from './TimeCompleteCard';
import TimerRing from './TimerRing';

// The order of the USDA guide, pp. 1-18 and 1-22. Cooling time is part of the tested process.
const INSTRUCTION_IDS = {
  pressure: ['heatOff', 'depressurize', 'weightOff', 'waitClosed', 'lidOff'],
  waterBath: ['heatOff', 'lidOff', 'waitOpen'],
};

export default function CoolStep({ session, phase }) {
  const { t } = useTranslation();
  const { dispatch, hasSaveFailed } = useSessionAction(session);
  const values = useTimerValues(session);
  const canLeave = useClockValue((nowMs) => canLeaveCoolStep(session, nowMs));
  const isWaiting = phase === 'waiting';
  const goForward = () => dispatch('goForward');

  const actions = isWaiting ? (
    <DelayedButton
      icon="play"
      label={t(`session.cool.start.${session.method}`)}
      onPress={() => dispatch('startTimer')}
    />
  ) : (
    <Button label={t('common.continue')} isDisabled={!canLeave} onPress={goForward} />
  );

  return (
    <StepFrame session={session} hasSaveFailed={hasSaveFailed} actions={actions} scrollKey={phase}>
      {isWaiting && <CannerArtwork session={session} />}
      {phase === 'running' && <AlarmBanner />}
      {phase === 'running' && <TimerRing session={session} />}
      {phase === 'complete' && <TimeCompleteCard session={session} />}
      <Card>
        <NumberedList>
          {INSTRUCTION_IDS[session.method].map((id) => (
            <View key={id}>
              <AppText variant="step">{t(`session.cool.${id}`, values)}</AppText>
              {id === 'depressurize' && isWaiting && (
                <AppText variant="detail" color="secondaryText">
                  {t('session.cool.depressurizeDetail', values)}
                </AppText>
              )}
            </View>
          ))}
        </NumberedList>
      </Card>
      {isWaiting && canLeave && (
        <Button variant="text" label={t('session.cool.skip')} onPress={goForward} />
      )}
    </StepFrame>
  );
}
