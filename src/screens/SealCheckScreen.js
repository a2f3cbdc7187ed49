import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import QueryStatus from '../components/QueryStatus';
import Screen from '../components/Screen';
import LockedSealCheck from '../components/sealCheck/LockedSealCheck';
import SealCheckResult from '../components/sealCheck/SealCheckResult';
import { isSealCheckOpen } from '../domain/sealCheck';
import SealCheckForm from '../forms/sealCheck/SealCheckForm';
import useClockValue from '../hooks/useClockValue';
import useFocusQuery from '../hooks/useFocusQuery';
import { loadSealCheck } from '../services/sealCheck';

export default function SealCheckScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { batchId } = route.params;
  const { data, hasLoadFailed, reload } = useFocusQuery(
    useCallback((serviceContext) => loadSealCheck(serviceContext, batchId), [batchId]),
  );
  const batch = data?.batch;
  const isOpen = useClockValue((nowMs) => Boolean(batch) && isSealCheckOpen(batch, nowMs));
  // An id, not a flag: a tapped notification can switch this screen to another batch.
  const [overriddenBatchId, setOverriddenBatchId] = useState(null);

  if (!batch) {
    return (
      <Screen title={t('sealCheck.title')}>
        {data ? (
          <EmptyState title={t('sealCheck.deleted')}>
            <Button label={t('common.close')} onPress={navigation.goBack} />
          </EmptyState>
        ) : (
          <QueryStatus hasLoadFailed={hasLoadFailed} onRetry={reload} />
        )}
      </Screen>
    );
  }
  if (batch.sealState === 'checked') {
    return <SealCheckResult batch={batch} seals={data.seals} pantryItem={data.pantryItem} />;
  }
  if (isOpen || overriddenBatchId === batch.id) {
    return <SealCheckForm key={batch.id} batch={batch} />;
  }
  return <LockedSealCheck batch={batch} onOverride={() => setOverriddenBatchId(batch.id)} />;
}
