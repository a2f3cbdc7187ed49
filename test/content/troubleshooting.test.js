import { troubleshootingTopics } from '../../src/content';

function getDistinctValues(topicId, placeholder) {
  const { paragraphs } = troubleshootingTopics.find((topic) => topic.id === topicId);
  const quantities = paragraphs.flatMap((paragraph) => paragraph.values?.[placeholder] ?? []);
  return [...new Set(quantities.map(({ amount, unit }) => `${amount} ${unit}`))];
}

test.each(['interrupted', 'forgotAcid', 'wrongProcess'])(
  '%s allows 2 hours to save under-processed food',
  (topicId) => {
    expect(getDistinctValues(topicId, 'timeLimit')).toEqual(['2 hour']);
  },
);

test('notSealed allows 24 hours to save correctly processed food', () => {
  expect(getDistinctValues('notSealed', 'timeLimit')).toEqual(['24 hour']);
});

test.each(['interrupted', 'forgotAcid', 'wrongProcess', 'notSealed', 'liquidLost', 'partialJar'])(
  '%s limits refrigerated storage to 2 days',
  (topicId) => {
    expect(getDistinctValues(topicId, 'storageLimit')).toEqual(['2 day']);
  },
);

// USDA's rule is 10 minutes plus 1 per 1,000 ft, and the highest supported altitude is 10,000 ft.
test.each(['interrupted', 'forgotAcid', 'wrongProcess', 'liquidLost'])(
  '%s requires a 20-minute boil before tasting refrigerated food',
  (topicId) => {
    expect(getDistinctValues(topicId, 'time')).toEqual(['20 min']);
  },
);

test('botulism is the only emergency topic', () => {
  const emergencyTopics = troubleshootingTopics.filter((topic) => topic.isEmergency);
  expect(emergencyTopics.map((topic) => topic.id)).toEqual(['botulism']);
});
