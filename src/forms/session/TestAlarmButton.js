import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import useAlarmSound from '../../hooks/useAlarmSound';

const TEST_DURATION_MS = 8000;

export default function TestAlarmButton() {
  const { t } = useTranslation();
  const [isPlaying, setIsPlaying] = useState(false);
  useAlarmSound(isPlaying);

  useEffect(() => {
    if (!isPlaying) return undefined;
    const timeoutId = setTimeout(() => setIsPlaying(false), TEST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isPlaying]);

  return (
    <Button
      variant="secondary"
      icon={isPlaying ? 'stop' : 'volume-high-outline'}
      label={t(isPlaying ? 'alarm.stop' : 'alarm.test')}
      onPress={() => setIsPlaying(!isPlaying)}
    />
  );
}
