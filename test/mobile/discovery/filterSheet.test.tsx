import { DEFAULT_FILTERS } from '@homefolk/contract/rules/filters';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { FilterSheet } from '../../../mobile/src/components/discovery/FilterSheet';
import { useSheets } from '../../../mobile/src/components/ui';
import { renderHookWithProviders } from '../support/renderWithProviders';
import { createSignedInPhone } from '../support/testPhone';

jest.useFakeTimers();

test.each(['Culture', 'Year of arrival', 'Profession', 'Recently active'])(
  'the locked filter "%s" leads a free member to Upgrade',
  async name => {
    const onUpgrade = jest.fn();
    const { result } = await renderHookWithProviders(
      useSheets,
      await createSignedInPhone({ isPremium: false }),
    );
    await act(async () => {
      result.current.showSheet(close => (
        <FilterSheet
          savedFilters={DEFAULT_FILTERS}
          onUpgrade={onUpgrade}
          onClose={close}
        />
      ));
    });

    fireEvent.press(screen.getByRole('button', { name }));

    expect(onUpgrade).toHaveBeenCalledTimes(1);
  },
);
