import { useTranslation } from 'react-i18next';
import Screen from '../components/Screen';
import TroubleshootingTopic from '../components/TroubleshootingTopic';
import { troubleshootingTopics } from '../content';

export default function TroubleshootingScreen({ route }) {
  const { t } = useTranslation();
  const topicId = route.params?.topicId;

  // The emergency topic and the requested one come first, so that neither needs scrolling.
  const orderedTopics = new Set([
    ...troubleshootingTopics.filter((topic) => topic.isEmergency),
    ...troubleshootingTopics.filter((topic) => topic.id === topicId),
    ...troubleshootingTopics,
  ]);

  return (
    <Screen title={t('home.troubleshooting')}>
      {[...orderedTopics].map((topic) => (
        <TroubleshootingTopic
          key={topic.id}
          topic={topic}
          isInitiallyExpanded={topic.id === topicId}
        />
      ))}
    </Screen>
  );
}
