import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Card from '../Card';
import ListRow from '../ListRow';
import Screen from '../Screen';
import BatchHeading from './BatchHeading';

/** The parts that the cooling, marking and result states of a seal check share. */
export default function SealCheckFrame({ batch, actionBar, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('sealCheck.title')} actionBar={actionBar}>
      <BatchHeading batch={batch} />
      {children}
      <Card isFlush>
        <ListRow
          icon="help-buoy-outline"
          label={t('home.troubleshooting')}
          onPress={() => navigation.navigate('Troubleshooting')}
        />
      </Card>
    </Screen>
  );
}
