import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import GaugeArtwork from '../components/artwork/GaugeArtwork';
import Button from '../components/Button';
import Dialog from '../components/Dialog';
import Field from '../components/Field';
import RadioRow from '../components/RadioRow';
import { GAUGES } from '../domain/gauges';
import { spacing } from '../theme';

/** `value` is null until the user chooses: either gauge under-processes on the other canner. */
export default function GaugeField({ value, onChange, ...fieldProps }) {
  const { t } = useTranslation();
  const [isHelpVisible, setIsHelpVisible] = useState(false);
  const closeHelp = () => setIsHelpVisible(false);

  return (
    <Field label={t('common.gauge.label')} {...fieldProps}>
      <View role="radiogroup" aria-label={t('common.gauge.label')} style={styles.options}>
        {GAUGES.map((gauge) => (
          <RadioRow
            key={gauge}
            aria-label={t(`common.gauge.${gauge}`)}
            accessibilityHint={t(`common.gauge.${gauge}Hint`)}
            label={t(`common.gauge.${gauge}`)}
            detail={t(`common.gauge.${gauge}Hint`)}
            artwork={<GaugeArtwork gauge={gauge} size={46} />}
            isSelected={gauge === value}
            onPress={() => onChange(gauge)}
          />
        ))}
      </View>
      <Button
        variant="text"
        icon="help-circle-outline"
        label={t('common.gauge.bothQuestion')}
        isCompact
        onPress={() => setIsHelpVisible(true)}
      />
      <Dialog
        isVisible={isHelpVisible}
        title={t('common.gauge.bothQuestion')}
        message={t('common.gauge.bothAnswer')}
        actions={<Button variant="secondary" label={t('common.close')} onPress={closeHelp} />}
        onClose={closeHelp}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.small },
});
