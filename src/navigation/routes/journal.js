export const journalRoutes = {
  Journal: () => require('../../screens/JournalScreen').default,
  BatchDetail: () => require('../../screens/BatchDetailScreen').default,
  PastBatch: () => require('../../screens/PastBatchScreen').default,
  Pantry: () => require('../../screens/PantryScreen').default,
  PantryItem: () => require('../../screens/PantryItemScreen').default,
};
