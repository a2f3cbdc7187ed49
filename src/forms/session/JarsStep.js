import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import RecipeBadges from '../../components/recipe/RecipeBadges';
import { isStepAnswered } from '../../domain/session/checklists';
import { applyChoices, getOfferedJarSizes } from '../../domain/session/choices';
import { isSmallPressureLoad } from '../../domain/session/preparation';
import useSessionAction from '../../hooks/useSessionAction';
import GaugeField from '../GaugeField';
import JarSizeField from '../JarSizeField';
import PackField from '../PackField';
import JarCountField from './JarCountField';
import ScheduleFigures from './ScheduleFigures';
import SessionAltitudeField from './SessionAltitudeField';
import StepFrame from './StepFrame';
import StepNavigation from './StepNavigation';

export default function JarsStep({ session, recipe }) {
  const { t } = useTranslation();
  const { dispatch, hasSaveFailed } = useSessionAction(session);
  const [initialAltitudeFt] = useState(session.altitudeFt);
  // The altitude that the field shows, or null while it is invalid.
  const [altitudeFt, setAltitudeFt] = useState(session.altitudeFt);
  const saveChoices = (choices) => dispatch('choose', { choices });

  function handleAltitudeChange(newAltitudeFt) {
    setAltitudeFt(newAltitudeFt);
    // Typing 11000 passes through 1100, which must not stay stored.
    saveChoices({ altitudeFt: newAltitudeFt ?? initialAltitudeFt });
  }

  const answers = { ...session, altitudeFt };
  const missingName = ['pack', 'jarSize', 'altitudeFt', 'gauge'].find(
    (name) => answers[name] === null,
  );
  const actions = (
    <StepNavigation
      canContinue={isStepAnswered(answers, recipe)}
      hint={missingName && t(`session.jars.missing.${missingName}`)}
      onContinue={() => dispatch('goForward', { choices: { altitudeFt } })}
    />
  );

  return (
    <StepFrame session={session} hasSaveFailed={hasSaveFailed} actions={actions}>
      <RecipeBadges recipe={recipe} />
      {recipe.packs.length > 1 && (
        <PackField
          recipe={recipe}
          value={session.pack}
          onChange={(pack) => saveChoices({ pack })}
        />
      )}
      <JarSizeField
        testedSizes={getOfferedJarSizes(recipe, session.pack)}
        value={session.jarSize}
        onChange={(jarSize) => saveChoices({ jarSize })}
      />
      <JarCountField value={session.jarCount} onChange={(jarCount) => saveChoices({ jarCount })} />
      {isSmallPressureLoad(session) && <Banner message={t('session.jars.smallLoad')} isAnnounced />}
      <SessionAltitudeField initialAltitudeFt={initialAltitudeFt} onChange={handleAltitudeChange} />
      {session.method === 'pressure' && (
        <GaugeField value={session.gauge} onChange={(gauge) => saveChoices({ gauge })} />
      )}
      {altitudeFt !== null && (
        <ScheduleFigures session={applyChoices(session, { altitudeFt }, recipe)} />
      )}
    </StepFrame>
  );
}
