import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, useTheme } from '../theme';
import Card from './Card';
import ContentText from './ContentText';
import ListRow from './ListRow';
import SourceLink from './SourceLink';

const ICONS_BY_TOPIC_ID = {
  botulism: 'medkit',
  interrupted: 'speedometer-outline',
  forgotAcid: 'flask-outline',
  wrongProcess: 'timer-outline',
  notSealed: 'disc-outline',
  jarBroke: 'flash-outline',
  liquidLost: 'water-outline',
  partialJar: 'beaker-outline',
  sealFailedOnShelf: 'file-tray-stacked-outline',
  spoilage: 'trash-outline',
};

export default function TroubleshootingTopic({ topic, isInitiallyExpanded }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const { title, isEmergency, paragraphs, sourceCitation, sourceUrl } = topic;
  const emergencyStyle = { backgroundColor: colors.dangerSurface, borderColor: colors.dangerText };

  return (
    <Card isFlush style={isEmergency && emergencyStyle}>
      <ListRow
        aria-expanded={isExpanded}
        icon={ICONS_BY_TOPIC_ID[topic.id]}
        label={t(title)}
        detail={isEmergency && t('help.emergency')}
        endIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        isDestructive={isEmergency}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.answer}>
          {paragraphs.map((paragraph) => (
            <ContentText key={paragraph.key} text={paragraph} />
          ))}
          <SourceLink citation={sourceCitation} url={sourceUrl} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  answer: { gap: spacing.gap, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
});
