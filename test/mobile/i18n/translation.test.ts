import { renderHook } from '@testing-library/react-native';
import { changeLocale, i18n, useErrorMessage } from '../../../mobile/src/i18n';
import { ApiError } from '../../../mobile/src/services/apiError';

const interpolateName = (name: string | number, lng = 'en') =>
  i18n.t('sample', { defaultValue: '{{name}} commented', name, lng });

afterEach(() => changeLocale('en'));

it('loads a catalog only when its language is chosen', async () => {
  expect(i18n.hasResourceBundle('ar', 'common')).toBe(false);
  await changeLocale('ar');
  expect(i18n.t('cancel')).toBe('إلغاء');
});

describe('an interpolated value', () => {
  it('is isolated when it is a right-to-left name in an English sentence', () => {
    expect(interpolateName('محمد')).toBe('\u2068محمد\u2069 commented');
  });

  it('is isolated when it holds a direction override', () => {
    expect(interpolateName('\u202EAda')).toBe(
      '\u2068\u202EAda\u2069 commented',
    );
  });

  it('is isolated in a right-to-left language', () => {
    expect(interpolateName('Ada', 'ar')).toBe('\u2068Ada\u2069 commented');
  });

  it('is localised when it is a number', () => {
    expect(interpolateName(25, 'fa')).toBe('۲۵ commented');
  });

  it.each(['$t(cancel)', '{{lng}}', "<b>O'Neil & $&</b>"])(
    'stays text when it is %s',
    name => {
      expect(interpolateName(name)).toBe(`${name} commented`);
    },
  );
});

describe('useErrorMessage', () => {
  function getErrorMessage(error: unknown) {
    const { result, unmount } = renderHook(useErrorMessage);
    unmount();
    return result.current(error);
  }

  it('translates the code of an ApiError', () => {
    expect(
      getErrorMessage(new ApiError({ code: 'group_full', message: 'limit' })),
    ).toBe('This group is full.');
  });

  it.each([
    [
      'an unknown code',
      new ApiError({ code: 'added_later', message: 'detail' }),
    ],
    ['another error', new TypeError('detail')],
  ])('gives a general sentence for %s', (_description, error) => {
    expect(getErrorMessage(error)).toBe(
      'Something went wrong. Please try again.',
    );
  });
});
