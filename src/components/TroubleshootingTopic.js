import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, useTheme } from '../theme';
import Card from './Card';
import ContentText from './ContentText';
import ListRow from './ListRow';
import SourceLink from './SourceLink';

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
        icon={isEmergency && 'medkit'}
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
