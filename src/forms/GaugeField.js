import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import GaugeArtwork from '../components/artwork/GaugeArtwork';
import Button from '../components/Button';
import Dialog from '../components/Dialog';
import Field from '../components/Field';
import IconButton from '../components/IconButton';
import RadioRow from '../components/RadioRow';
import SegmentedControl from '../components/SegmentedControl';
import { GAUGES } from '../domain/gauges';
import { spacing } from '../theme';

function GaugeRows({ value, onChange, onHelpPress }) {
  const { t } = useTranslation();
  return (
    <>
      <View role="radiogroup" aria-label={t('common.gauge.label')} style={styles.rows}>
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
        onPress={onHelpPress}
      />
    </>
  );
}

function GaugeSegments({ value, onChange, onHelpPress }) {
  const { t } = useTranslation();
  return (
    <View style={styles.segmentRow}>
      <SegmentedControl
        label={t('common.gauge.label')}
        isLabelHidden
        options={GAUGES.map((gauge) => ({ value: gauge, label: t(`common.gauge.${gauge}`) }))}
        value={value}
        style={styles.segments}
        onChange={onChange}
      />
      <IconButton
        icon="help-circle-outline"
        label={t('common.gauge.bothQuestion')}
        onPress={onHelpPress}
      />
    </View>
  );
}

/**
 * `value` is null until the user chooses: either gauge under-processes on the other canner.
 * `isCompact` omits the pictures, for a screen that already shows them.
 */
export default function GaugeField({ isCompact = false, value, onChange, ...fieldProps }) {
  const { t } = useTranslation();
  const [isHelpVisible, setIsHelpVisible] = useState(false);
  const closeHelp = () => setIsHelpVisible(false);
  const Options = isCompact ? GaugeSegments : GaugeRows;

  return (
    <Field label={t('common.gauge.label')} {...fieldProps}>
      <Options value={value} onChange={onChange} onHelpPress={() => setIsHelpVisible(true)} />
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
  rows: { gap: spacing.small },
  segmentRow: { flexDirection: 'row', alignItems: 'center' },
  segments: { flex: 1 },
});
