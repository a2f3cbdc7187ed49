import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import NumberedList from '../../components/NumberedList';
import useTimerValues from '../../hooks/useTimerValues';

// The order of the USDA guide, pp. 1-18 and 1-22. Cooling time is part of the tested process.
const INSTRUCTION_IDS = {
  pressure: ['heatOff', 'depressurize', 'weightOff', 'waitClosed', 'lidOff'],
  waterBath: ['heatOff', 'lidOff', 'waitOpen'],
};

const CURRENT_INSTRUCTION_IDS = {
  pressure: { running: 'waitClosed', complete: 'lidOff' },
  waterBath: { running: 'waitOpen', complete: 'jarsReady' },
};

/** Lists every instruction until the timer starts, and from then on only the current one. */
export default function CoolInstructions({ session, phase }) {
  const { t } = useTranslation();
  const values = useTimerValues(session);

  if (phase !== 'waiting') {
    return (
      <Card>
        <AppText variant="cardTitle" isCentered>
          {t(`session.cool.${CURRENT_INSTRUCTION_IDS[session.method][phase]}`, values)}
        </AppText>
      </Card>
    );
  }
  return (
    <Card>
      <NumberedList>
        {INSTRUCTION_IDS[session.method].map((id) => (
          <View key={id}>
            <AppText variant="step">{t(`session.cool.${id}`, values)}</AppText>
            {id === 'depressurize' && (
              <AppText variant="detail" color="secondaryText">
                {t('session.cool.depressurizeDetail', values)}
              </AppText>
            )}
          </View>
        ))}
      </NumberedList>
    </Card>
  );
}
