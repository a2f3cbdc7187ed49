import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import AppText from '../../components/AppText';
import Countdown from '../../components/session/Countdown';
import { getRemainingSec, getTimerDurationSec } from '../../domain/session/timer';
import useClockValue from '../../hooks/useClockValue';
import useFormatters from '../../hooks/useFormatters';
import { spacing, useTheme } from '../../theme';

const SIZE = 252;
const STROKE_WIDTH = 14;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: CENTER, cy: CENTER, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };

function RemainingArc({ session, color }) {
  const remainingSec = useClockValue((nowMs) => getRemainingSec(session, nowMs));
  const arcLength = (CIRCUMFERENCE * remainingSec) / getTimerDurationSec(session);
  return (
    <Circle
      {...CIRCLE}
      stroke={color}
      strokeLinecap="round"
      strokeDasharray={[arcLength, CIRCUMFERENCE]}
      transform={`rotate(-90 ${CENTER} ${CENTER})`}
    />
  );
}

/** The countdown of a running or paused timer, in a ring that empties with it. */
export default function TimerRing({ session }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatTime } = useFormatters();
  const isPaused = session.timerEndsAt === null;

  return (
    <View style={styles.ring}>
      <Svg aria-hidden width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...CIRCLE} stroke={colors.muted} />
        <RemainingArc session={session} color={isPaused ? colors.warning : colors.primary} />
      </Svg>
      <Countdown session={session} />
      <AppText
        variant={isPaused ? 'bodyStrong' : 'detail'}
        color={isPaused ? 'warningText' : 'secondaryText'}
        isCentered
        maxFontSizeMultiplier={1.5}
        style={styles.caption}
      >
        {isPaused
          ? t('session.timer.paused')
          : t('session.timer.endsAt', { time: formatTime(session.timerEndsAt) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: spacing.small,
  },
  caption: { maxWidth: SIZE * 0.66 },
});
