import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../Button';
import ConfirmDialog from '../ConfirmDialog';
import CoolingCard from './CoolingCard';
import NotificationPrompt from './NotificationPrompt';
import SealCheckFrame from './SealCheckFrame';

export default function LockedSealCheck({ batch, onOverride }) {
  const { t } = useTranslation();
  const [isWarningVisible, setIsWarningVisible] = useState(false);

  const actionBar = (
    <Button
      variant="secondary"
      label={t('sealCheck.early.action')}
      onPress={() => setIsWarningVisible(true)}
    />
  );

  return (
    <SealCheckFrame batch={batch} actionBar={actionBar}>
      <CoolingCard batch={batch} />
      <NotificationPrompt />
      <ConfirmDialog
        isVisible={isWarningVisible}
        title={t('sealCheck.early.title')}
        message={t('sealCheck.early.warning')}
        confirmLabel={t('sealCheck.early.confirm')}
        isDestructive
        onConfirm={onOverride}
        onCancel={() => setIsWarningVisible(false)}
      />
    </SealCheckFrame>
  );
}
