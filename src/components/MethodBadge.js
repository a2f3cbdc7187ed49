import { useTranslation } from 'react-i18next';
import Badge from './Badge';

/** The badge tone and card stripe color of each method. */
export const METHOD_TONES = { waterBath: 'success', pressure: 'info' };
const METHOD_ICONS = { waterBath: 'water-outline', pressure: 'speedometer-outline' };

export default function MethodBadge({ method }) {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`common.method.${method}`)}
      icon={METHOD_ICONS[method]}
      tone={METHOD_TONES[method]}
    />
  );
}
