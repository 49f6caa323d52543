import { fireEvent, screen } from '@testing-library/react-native';
import { CultureTagPicker } from '../../../mobile/src/components/discovery/CultureTagPicker';
import {
  searchOptions,
  useCountryOptions,
  useLanguageOptions,
} from '../../../mobile/src/data';
import {
  renderHookWithProviders,
  renderWithProviders,
} from '../support/renderWithProviders';

test.each([
  ['Deutschland', useCountryOptions, 'DE'],
  ['سوريا', useCountryOptions, 'SY'],
  ['cote divoire', useCountryOptions, 'CI'],
  ['uk', useCountryOptions, 'GB'],
  ['українська', useLanguageOptions, 'uk'],
  ['farsi', useLanguageOptions, 'fa'],
  ['filipino', useLanguageOptions, 'tl'],
])('the best match for "%s"', async (query, useOptions, expectedCode) => {
  const { result } = await renderHookWithProviders(useOptions);

  expect(searchOptions(result.current, query)[0].value).toBe(expectedCode);
});

describe('CultureTagPicker', () => {
  async function searchTags(query, value = []) {
    const onChange = jest.fn();
    await renderWithProviders(
      <CultureTagPicker value={value} homeCountry="NG" onChange={onChange} />,
    );
    fireEvent.changeText(screen.getByRole('searchbox'), query);
    return onChange;
  }

  test("adds a member's own tag", async () => {
    const onChange = await searchTags(' urhobo', ['igbo']);

    fireEvent.press(screen.getByRole('button', { name: 'Add “Urhobo”' }));

    expect(onChange).toHaveBeenCalledWith(['igbo', 'Urhobo']);
  });

  test('offers the curated tag in place of another spelling of it', async () => {
    await searchTags('westafrican');

    expect(
      screen.getByRole('checkbox', { name: 'West African' }),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Add/ })).toBeNull();
  });

  test('disables a sixth tag', async () => {
    await searchTags('', ['igbo', 'yoruba', 'hausa', 'edo', 'tiv']);

    expect(screen.getByRole('checkbox', { name: 'Ijaw' })).toBeDisabled();
  });
});
