import { useNavigation } from '@react-navigation/native';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import NumberedList from '../../components/NumberedList';
import RichText from '../../components/RichText';
import JarGroup from '../../components/sealCheck/JarGroup';
import TextField from '../../components/TextField';
import { MAX_LOT_LENGTH } from '../../domain/limits';
import { COOLING_HOURS } from '../../domain/sealCheck';
import { COOLING_JAR_SPACING } from '../../domain/session/preparation';
import useFormatters from '../../hooks/useFormatters';
import useSaveAction from '../../hooks/useSaveAction';
import useServiceContext from '../../hooks/useServiceContext';
import useSessionAction from '../../hooks/useSessionAction';
import { finishSession } from '../../services/sessions';
import { createLengthRule } from '../lengthRule';
import DelayedButton from './DelayedButton';
import JarCountField from './JarCountField';
import StepFrame from './StepFrame';

const QUANTITIES = { spacing: COOLING_JAR_SPACING, time: { amount: COOLING_HOURS, unit: 'hour' } };

export default function FinishStep({ session, recipe }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const serviceContext = useServiceContext();
  const { formatValues } = useFormatters();
  const { dispatch, hasSaveFailed: hasDraftFailed } = useSessionAction(session);
  const { control, handleSubmit } = useForm({
    mode: 'onChange',
    defaultValues: { lot: session.lot ?? '' },
  });
  const values = formatValues(QUANTITIES);
  const lotRule = createLengthRule(t, MAX_LOT_LENGTH);

  const { save, hasSaveFailed } = useSaveAction(async ({ lot }) => {
    const name = t(recipe.name);
    const batchId = await finishSession(serviceContext, { sessionId: session.id, name, lot });
    serviceContext.platform.haptics.playSuccess();
    navigation.replace('BatchDetail', { batchId });
  });

  return (
    <StepFrame
      session={session}
      hasSaveFailed={hasSaveFailed || hasDraftFailed}
      actions={<DelayedButton label={t('session.finish.save')} onPress={handleSubmit(save)} />}
    >
      <JarGroup recipeId={recipe.id} tone="success" icon="checkmark-circle" />
      <AppText role="heading" aria-level={2} variant="screenTitle" isCentered>
        {t('session.finish.title')}
      </AppText>
      <Card>
        <NumberedList>
          <RichText variant="step" i18nKey="session.finish.lift" values={values} />
          <RichText variant="step" i18nKey="session.finish.rest" values={values} />
        </NumberedList>
      </Card>
      <JarCountField
        value={session.jarCount}
        onChange={(jarCount) => dispatch('editResult', { jarCount })}
      />
      <Controller
        control={control}
        name="lot"
        rules={lotRule}
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('batch.lot')}
            hint={t('session.finish.lotHint')}
            error={fieldState.error?.message}
            autoCorrect={false}
            returnKeyType="done"
            value={field.value}
            onChangeText={(lot) => {
              field.onChange(lot);
              if (lotRule.validate(lot) === true) dispatch('editResult', { lot });
            }}
          />
        )}
      />
    </StepFrame>
  );
}
