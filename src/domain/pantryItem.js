import { getBestByDate } from './bestBy';

export function createPantryItem({ id, batch, jarsLeft, location = '', shelfLifeMonths }) {
  return {
    id,
    batchId: batch.id,
    recipeId: batch.recipeId,
    name: batch.name,
    jarSize: batch.jarSize,
    jarsLeft,
    location: location.trim(),
    bestBy: getBestByDate(batch.date, shelfLifeMonths),
    reminderOn: true,
    reminderNotificationId: null,
  };
}
