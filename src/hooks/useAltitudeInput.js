import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { convertFeetToMeters, parseAltitude } from '../domain/altitude';
import useFormatters from './useFormatters';

function createValue({ altitudeFt, unit, altitudeSource }) {
  return altitudeFt === null ? { errorCode: 'empty', unit } : { altitudeFt, unit, altitudeSource };
}

/**
 * Holds the text of an altitude field and the value that it stands for. The text is parsed only
 * while `isTyped`: a stored or detected value stays exact, because its text in meters is rounded.
 */
export default function useAltitudeInput(initialValue, onChange) {
  const { formatNumber } = useFormatters();
  const [value, setValue] = useState(createValue(initialValue));
  const [isTyped, setIsTyped] = useState(false);

  function formatText({ altitudeFt, unit, errorCode }) {
    if (errorCode) return '';
    return formatNumber(unit === 'm' ? convertFeetToMeters(altitudeFt) : altitudeFt);
  }

  const { control } = useForm({ defaultValues: { text: formatText(value) } });
  const { field } = useController({ control, name: 'text' });

  function updateInput(text, newValue) {
    field.onChange(text);
    setValue(newValue);
    onChange(newValue);
  }

  function setTypedText(text, unit) {
    const { altitudeFt, errorCode } = parseAltitude(text, unit);
    setIsTyped(true);
    updateInput(
      text,
      errorCode ? { errorCode, unit } : { altitudeFt, unit, altitudeSource: 'manual' },
    );
  }

  function setExactValue(newValue) {
    setIsTyped(false);
    updateInput(formatText(newValue), newValue);
  }

  return { text: field.value, value, isTyped, setTypedText, setExactValue };
}
