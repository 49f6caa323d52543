import {
  DEFAULT_FILTERS,
  mergeFilters,
} from '@homefolk/contract/rules/filters';
import {
  listInvalidFields,
  toFilterForm,
  toFilterPrefs,
} from '../../../mobile/src/components/discovery/filterForm';

const emptyForm = toFilterForm(DEFAULT_FILTERS);

test.each([
  {},
  {
    ageMin: 20,
    ageMax: 30,
    advanced: { arrivalYearMin: 2015, profession: 'Nurse' },
  },
])('the filters %j survive the form', changes => {
  const filters = mergeFilters(DEFAULT_FILTERS, changes);

  expect(toFilterPrefs(toFilterForm(filters))).toEqual(filters);
});

test('digits of any script are accepted', () => {
  const form = { ...emptyForm, age: { min: ' ٢٥ ', max: '৪০' } };

  expect(listInvalidFields(form)).toEqual([]);
  expect(toFilterPrefs(form)).toMatchObject({ ageMin: 25, ageMax: 40 });
});

test.each([
  ['age', { min: '16', max: '' }],
  ['age', { min: '40', max: '30' }],
  ['age', { min: '2e1', max: '' }],
  ['arrivalYear', { min: '', max: '21' }],
  ['profession', 'a'.repeat(61)],
])('%s %j is invalid', (field, value) => {
  expect(listInvalidFields({ ...emptyForm, [field]: value })).toEqual([field]);
});
