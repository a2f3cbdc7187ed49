import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getRecipe } from '../../content';
import {
  getRemainingSec,
  getSessionPhase,
  getTimerCondition,
  getTimerDurationSec,
} from '../../domain/session/timer';
import useClockValue from '../../hooks/useClockValue';
import useFormatters from '../../hooks/useFormatters';
import useNotificationStatus from '../../hooks/useNotificationStatus';
import useStepLabel from '../../hooks/useStepLabel';
import Badge from '../Badge';
import Banner from '../Banner';
import Countdown from '../session/Countdown';
import LiveProgressBar from './LiveProgressBar';
import NextStepLayout from './NextStepLayout';

const BADGES_BY_PHASE = {
  paused: { tone: 'warning', icon: 'pause', labelKey: 'session.timer.paused' },
  complete: { tone: 'warning', icon: 'alarm-outline', labelKey: 'session.timer.complete' },
  expired: { tone: 'danger', icon: 'alert-circle-outline', labelKey: 'session.expired.title' },
};

export default function SessionCard({ session }) {
  const { t } = useTranslation();
  const { formatPressure } = useFormatters();
  const { isAlarmReliable } = useNotificationStatus();
  const stepLabel = useStepLabel(session);
  const phase = useClockValue((nowMs) => getSessionPhase(session, nowMs));

  const badge = BADGES_BY_PHASE[phase];
  const hasCountdown = phase === 'running' || phase === 'paused';
  const detail =
    hasCountdown && getTimerCondition(session) === 'pressure'
      ? t('nextStep.holdPressure', {
          pressure: formatPressure(session.psi),
          gauge: t(`common.gauge.${session.gauge}`),
        })
      : stepLabel;
  const getProgress = (nowMs) => 1 - getRemainingSec(session, nowMs) / getTimerDurationSec(session);

  return (
    <NextStepLayout
      stripeColor={badge?.tone ?? 'info'}
      recipeId={session.recipeId}
      title={t(getRecipe(session.recipeId).name)}
      detail={detail}
      badge={badge && <Badge tone={badge.tone} icon={badge.icon} label={t(badge.labelKey)} />}
      figure={hasCountdown && <Countdown session={session} style={styles.countdown} />}
      actionLabel={t(hasCountdown ? 'nextStep.openTimer' : 'nextStep.openSession')}
      route={{ name: 'Session' }}
    >
      {hasCountdown && <LiveProgressBar getProgress={getProgress} label={stepLabel} />}
      {phase === 'running' && !isAlarmReliable && (
        <Banner tone="warning" message={t('alarm.keepOpen')} />
      )}
    </NextStepLayout>
  );
}

const styles = StyleSheet.create({
  countdown: { fontSize: 36, lineHeight: 48 },
});
