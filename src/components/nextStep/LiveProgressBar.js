import useClockValue from '../../hooks/useClockValue';
import ProgressBar from '../ProgressBar';

/** Follows `getProgress(nowMs)`, from 0 to 1, and re-renders once per percent. */
export default function LiveProgressBar({ getProgress, label }) {
  const percent = useClockValue((nowMs) => Math.max(0, Math.floor(getProgress(nowMs) * 100)));
  return <ProgressBar progress={percent / 100} label={label} />;
}
