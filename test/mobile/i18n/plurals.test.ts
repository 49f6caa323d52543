it('selects Ukrainian plural forms on an engine without Intl.PluralRules', async () => {
  Reflect.deleteProperty(Intl, 'PluralRules');
  const { i18n, changeLocale } = await import('../../../mobile/src/i18n');

  await changeLocale('uk');

  expect(
    [1, 2, 5, 21].map(count => i18n.t('feed:commentCount', { count })),
  ).toEqual(['1 коментар', '2 коментарі', '5 коментарів', '21 коментар']);
});
