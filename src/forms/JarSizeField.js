import { useTranslation } from 'react-i18next';
import SegmentedControl from '../components/SegmentedControl';
import { findLargerJarSize, JAR_SIZES } from '../domain/jarSizes';
import useFormatters from '../hooks/useFormatters';

/** Sizes missing from `testedSizes` are disabled, with the reason. `value` may be null. */
export default function JarSizeField({ testedSizes = JAR_SIZES, ...controlProps }) {
  const { t } = useTranslation();
  const { formatJarSizeParts } = useFormatters();

  const options = JAR_SIZES.map((jarSize) => {
    const { text, metricText } = formatJarSizeParts(jarSize);
    return {
      value: jarSize,
      label: text,
      detail: metricText,
      isDisabled: !testedSizes.includes(jarSize),
    };
  });

  function getDisabledReason({ value: jarSize, label }) {
    const largerSize = findLargerJarSize(jarSize, testedSizes);
    return largerSize
      ? t('common.jarSize.useLarger', {
          size: label,
          largerSize: t(`common.jarSize.${largerSize}`),
        })
      : t('common.jarSize.untested', { size: label });
  }

  return (
    <SegmentedControl
      label={t('common.jarSize.largestLabel')}
      options={options}
      hint={options
        .filter((option) => option.isDisabled)
        .map(getDisabledReason)
        .join('\n')}
      {...controlProps}
    />
  );
}
