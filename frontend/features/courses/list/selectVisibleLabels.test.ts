import { selectVisibleLabels } from './selectVisibleLabels';

test('a card shows at most three short labels', () => {
  expect(selectVisibleLabels(['trial', 'indoor', 'nested', 'A2'])).toEqual([
    'trial',
    'indoor',
    'nested',
  ]);
});

test('a long first label is the only one on the card', () => {
  expect(selectVisibleLabels(['Meisterschaftsvorbereitung 1', 'trial'])).toEqual([
    'Meisterschaftsvorbereitung 1',
  ]);
});
