import { useTranslation } from 'react-i18next';
import { isSealCheckOpen } from '../domain/sealCheck';
import useClockValue from './useClockValue';
import useFormatters from './useFormatters';

/** Returns the `{ label, icon, tone, isCooling? }` of a batch that has a `sealedCount`. */
export default function useSealStatus(batch) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const isPending = batch.sealState === 'pending';
  const isCooling = useClockValue((nowMs) => isPending && !isSealCheckOpen(batch, nowMs));

  if (isCooling)
    return { label: t('batch.seals.cooling'), icon: 'time-outline', tone: 'info', isCooling };
  if (isPending)
    return { label: t('batch.seals.due'), icon: 'alert-circle-outline', tone: 'warning' };

  const label = t('batch.seals.result', {
    sealed: formatNumber(batch.sealedCount),
    total: formatNumber(batch.jarCount),
  });
  return batch.sealedCount > 0
    ? { label, icon: 'checkmark-circle-outline', tone: 'success' }
    : { label, icon: 'close-circle-outline', tone: 'danger' };
}
