export const sharingRoutes = {
  Labels: () => require('../../screens/LabelsScreen').default,
  ShareBatch: () => require('../../screens/ShareBatchScreen').default,
  Import: () => require('../../screens/ImportScreen').default,
};
