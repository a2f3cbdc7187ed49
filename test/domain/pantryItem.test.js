import { createPantryItem } from '../../src/domain/pantryItem';

const batch = {
  id: 'b1',
  recipeId: 'peaches',
  name: 'Peaches',
  jarSize: 'pint',
  date: '2027-08-14',
};
const itemFields = { id: 'p1', batch, jarsLeft: 6, location: 'Basement', shelfLifeMonths: 18 };

test('describes the jars of the batch, with the reminder on', () => {
  expect(createPantryItem(itemFields)).toEqual({
    id: 'p1',
    batchId: 'b1',
    recipeId: 'peaches',
    name: 'Peaches',
    jarSize: 'pint',
    jarsLeft: 6,
    location: 'Basement',
    bestBy: '2029-02-14',
    reminderOn: true,
    reminderNotificationId: null,
  });
});

test('trims the location', () => {
  expect(createPantryItem({ ...itemFields, location: ' Cellar ' }).location).toBe('Cellar');
});
