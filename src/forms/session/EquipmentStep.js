import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import RichText from '../../components/RichText';
import { getCheckIds, isStepAnswered } from '../../domain/session/checklists';
import { getSessionSchedule } from '../../domain/session/choices';
import {
  getSterilizingMinutes,
  getWaterCover,
  MIN_CANNER_QUART_COUNT,
} from '../../domain/session/preparation';
import useFormatters from '../../hooks/useFormatters';
import useNotificationStatus from '../../hooks/useNotificationStatus';
import useSessionAction from '../../hooks/useSessionAction';
import DialErrorField from '../DialErrorField';
import AlarmBanner from './AlarmBanner';
import ScheduleFigures from './ScheduleFigures';
import SessionCheckbox from './SessionCheckbox';
import StepFrame from './StepFrame';
import StepNavigation from './StepNavigation';
import TestAlarmButton from './TestAlarmButton';

export default function EquipmentStep({ session, recipe }) {
  const { t } = useTranslation();
  const { formatMinutes, formatNumber, formatQuantity } = useFormatters();
  const { dispatch, hasSaveFailed } = useSessionAction(session);
  const { permissionStatus, requestPermission } = useNotificationStatus();
  const { errorCode } = getSessionSchedule(session, recipe);
  const values = {
    quartJarCount: formatNumber(MIN_CANNER_QUART_COUNT),
    depth: formatQuantity(getWaterCover(session.processMinutes)),
    time: formatMinutes(getSterilizingMinutes(session.altitudeFt)),
  };

  function handleContinue() {
    if (permissionStatus === 'undetermined') requestPermission();
    dispatch('goForward');
  }

  const actions = (
    <StepNavigation
      canContinue={isStepAnswered(session, recipe)}
      hint={t(errorCode ? `scheduleErrors.${errorCode}` : 'session.tickAll')}
      onBack={() => dispatch('goBack')}
      onContinue={handleContinue}
    />
  );

  return (
    <StepFrame session={session} hasSaveFailed={hasSaveFailed} actions={actions}>
      <RichText i18nKey="session.equipment.intro" color="secondaryText" />
      {getCheckIds(session, recipe).map((checkId) => (
        <Fragment key={checkId}>
          <SessionCheckbox
            session={session}
            checkId={checkId}
            dispatch={dispatch}
            label={t(`session.equipment.${checkId}`)}
            detail={t(`session.equipment.${checkId}Detail`, values)}
          />
          {checkId === 'dialTested' && (
            <>
              <DialErrorField
                value={session.dialErrorPsi}
                onChange={(dialErrorPsi) => dispatch('choose', { choices: { dialErrorPsi } })}
              />
              <ScheduleFigures session={session} />
            </>
          )}
        </Fragment>
      ))}
      <AlarmBanner />
      <TestAlarmButton />
    </StepFrame>
  );
}
