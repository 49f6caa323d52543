import { isConfirmationWord } from '../../../mobile/src/components/privacy/confirmationWord';

test.each([
  [' delete ', 'DELETE'],
  ['Delete. ', 'DELETE'],
  ['ＤＥＬＥＴＥ', 'DELETE'],
  ['видалити', 'ВИДАЛИТИ'],
  ['«حَذْف»', 'حذف'],
  ['删 除', '删除'],
  ['delete', 'حذف'],
])('"%s" confirms %s', (typedText, expectedWord) => {
  expect(isConfirmationWord(typedText, expectedWord)).toBe(true);
});

test.each(['', ' ', 'delet', 'do not delete'])(
  '"%s" does not confirm',
  typedText => {
    expect(isConfirmationWord(typedText, 'DELETE')).toBe(false);
  },
);
