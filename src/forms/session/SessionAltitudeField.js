import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import TitledCard from '../../components/TitledCard';
import useFormatters from '../../hooks/useFormatters';
import useSettings from '../../hooks/useSettings';
import AltitudeForm from '../AltitudeForm';

/** `onChange` receives the altitude in feet, or null while the field is invalid. */
export default function SessionAltitudeField({ initialAltitudeFt, onChange }) {
  const { t } = useTranslation();
  const { unit } = useSettings().settings;
  const { formatAltitude } = useFormatters();
  const [isEditing, setIsEditing] = useState(false);

  if (isEditing) {
    return (
      <TitledCard title={t('session.jars.altitudeTitle')}>
        <AltitudeForm
          initialValue={{ altitudeFt: initialAltitudeFt, unit, altitudeSource: 'manual' }}
          onChange={({ altitudeFt = null }) => onChange(altitudeFt)}
        />
      </TitledCard>
    );
  }
  return (
    <Card isFlush>
      <ListRow
        icon="location-outline"
        label={t('session.jars.altitude', { altitude: formatAltitude(initialAltitudeFt) })}
        detail={t('session.jars.elsewhere')}
        endIcon="create-outline"
        onPress={() => setIsEditing(true)}
      />
    </Card>
  );
}
