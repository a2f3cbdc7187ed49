import { useNavigation } from '@react-navigation/native';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import JarArtwork from '../../components/artwork/JarArtwork';
import Card from '../../components/Card';
import NumberedList from '../../components/NumberedList';
import RichText from '../../components/RichText';
import TextField from '../../components/TextField';
import { countCharacters, MAX_LOT_LENGTH } from '../../domain/limits';
import { COOLING_HOURS } from '../../domain/sealCheck';
import { COOLING_JAR_SPACING } from '../../domain/session/preparation';
import useFormatters from '../../hooks/useFormatters';
import useSaveAction from '../../hooks/useSaveAction';
import useServiceContext from '../../hooks/useServiceContext';
import useSessionAction from '../../hooks/useSessionAction';
import { finishSession } from '../../services/sessions';
import { spacing } from '../../theme';
import DelayedButton from './DelayedButton';
import JarCountField from './JarCountField';
import StepFrame from './StepFrame';

const QUANTITIES = { spacing: COOLING_JAR_SPACING, time: { amount: COOLING_HOURS, unit: 'hour' } };

const isValidLot = (lot) => countCharacters(lot.trim()) <= MAX_LOT_LENGTH;

export default function FinishStep({ session, recipe }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const serviceContext = useServiceContext();
  const { formatNumber, formatValues } = useFormatters();
  const { dispatch, hasSaveFailed: hasDraftFailed } = useSessionAction(session);
  const { control, handleSubmit } = useForm({
    mode: 'onChange',
    defaultValues: { lot: session.lot ?? '' },
  });
  const values = formatValues(QUANTITIES);
  const lotError = t('common.tooLong', { limit: formatNumber(MAX_LOT_LENGTH) });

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
      <View style={styles.jars}>
        <JarArtwork artwork={recipe.artwork} size={68} />
        <JarArtwork artwork={recipe.artwork} size={92} />
        <JarArtwork artwork={recipe.artwork} size={68} />
      </View>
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
        rules={{ validate: isValidLot }}
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('session.finish.lot')}
            hint={t('session.finish.lotHint')}
            error={fieldState.invalid && lotError}
            autoCorrect={false}
            returnKeyType="done"
            value={field.value}
            onChangeText={(lot) => {
              field.onChange(lot);
              if (isValidLot(lot)) dispatch('editResult', { lot });
            }}
          />
        )}
      />
    </StepFrame>
  );
}

const styles = StyleSheet.create({
  jars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: spacing.gap,
  },
});
