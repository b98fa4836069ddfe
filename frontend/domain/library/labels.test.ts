import { addLabels, suggestLabels } from './labels';

test('comma-separated text adds several labels', () => {
  expect(addLabels([], ' trial ,indoor,, ', [])).toEqual(['trial', 'indoor']);
});

test('a label that differs only in case is not added twice', () => {
  expect(addLabels(['Trial'], 'TRIAL', [])).toEqual(['Trial']);
});

test('a new label takes the spelling that the library already uses', () => {
  expect(addLabels([], 'training', ['Training'])).toEqual(['Training']);
});

test('suggestions leave out the labels that the course has', () => {
  expect(suggestLabels(['trial'], 'TR', ['Training', 'Trial', 'league'])).toEqual(['Training']);
});
