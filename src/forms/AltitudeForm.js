import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import Banner from '../components/Banner';
import { parseAltitude, splitUnitSuffix } from '../domain/altitude';
import useAltitudeDetection from '../hooks/useAltitudeDetection';
import useAltitudeInput from '../hooks/useAltitudeInput';
import useFormatters from '../hooks/useFormatters';
import { GPS_TIMEOUT_SEC } from '../services/gpsFix';
import { spacing } from '../theme';
import AltitudeField from './altitude/AltitudeField';
import DetectButton from './altitude/DetectButton';
import GpsConfirmDialog from './altitude/GpsConfirmDialog';
import UnitQuestionDialog from './altitude/UnitQuestionDialog';

/**
 * Altitude entry by keyboard or GPS. `initialValue` is `{ altitudeFt, unit, altitudeSource }`,
 * where a null `altitudeFt` gives an empty field. `onChange` receives the same shape, or
 * `{ errorCode, unit }` while the field is invalid.
 */
export default function AltitudeForm({ initialValue, hasLargeDetectButton = false, onChange }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const { text, value, isTyped, setTypedText, setExactValue } = useAltitudeInput(
    initialValue,
    onChange,
  );
  const { detectAltitude, cancelDetection, isDetecting } = useAltitudeDetection();
  const [gpsResult, setGpsResult] = useState(null);
  const [isUnitQuestionVisible, setIsUnitQuestionVisible] = useState(false);
  const { amountText } = splitUnitSuffix(text);

  function handleTextChange(newText) {
    cancelDetection();
    setGpsResult(null);
    setTypedText(newText, splitUnitSuffix(newText).suffixUnit ?? value.unit);
  }

  function handleUnitChange(unit) {
    if (unit === value.unit) return;
    if (!isTyped) {
      setExactValue({ ...value, unit });
    } else if (unit === 'ft' && parseAltitude(amountText, 'ft').altitudeFt > 0) {
      // Reading typed meters as feet lowers the altitude, so it needs the user's answer.
      Keyboard.dismiss();
      setIsUnitQuestionVisible(true);
    } else {
      setTypedText(amountText, unit);
    }
  }

  function handleUnitAnswer(typedUnit) {
    setIsUnitQuestionVisible(false);
    if (typedUnit === 'ft') setTypedText(amountText, 'ft');
    else setExactValue({ ...value, unit: 'ft' });
  }

  async function handleDetectPress() {
    Keyboard.dismiss();
    setGpsResult(null);
    const result = await detectAltitude();
    if (!result) return;
    // Another field may have taken the focus during the detection.
    Keyboard.dismiss();
    if (result.errorCode === 'altitudeOutOfRange') {
      // The earlier value is too low for this location, so it must not stay in use.
      setExactValue({ errorCode: result.errorCode, unit: value.unit });
    } else {
      setGpsResult(result);
    }
  }

  function handleGpsConfirm() {
    setExactValue({ altitudeFt: gpsResult.altitudeFt, unit: value.unit, altitudeSource: 'gps' });
    setGpsResult(null);
  }

  const detectButton = (
    <DetectButton
      isIconOnly={!hasLargeDetectButton}
      isDetecting={isDetecting}
      onPress={handleDetectPress}
    />
  );

  return (
    <View style={styles.form}>
      <AltitudeField
        text={text}
        value={value}
        isTyped={isTyped}
        endAccessory={!hasLargeDetectButton && detectButton}
        onTextChange={handleTextChange}
        onUnitChange={handleUnitChange}
      />
      {gpsResult?.errorCode && (
        <Banner
          tone="warning"
          title={t(`altitude.gpsErrors.${gpsResult.errorCode}`, {
            time: formatQuantity({ amount: GPS_TIMEOUT_SEC, unit: 'sec' }),
          })}
          message={t('altitude.enterManually')}
          isAnnounced
        />
      )}
      {hasLargeDetectButton && detectButton}
      {gpsResult && !gpsResult.errorCode && (
        <GpsConfirmDialog
          gpsResult={gpsResult}
          unit={value.unit}
          onConfirm={handleGpsConfirm}
          onCancel={() => setGpsResult(null)}
        />
      )}
      <UnitQuestionDialog
        isVisible={isUnitQuestionVisible}
        amountText={amountText}
        onAnswer={handleUnitAnswer}
        onClose={() => setIsUnitQuestionVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.gap },
});
