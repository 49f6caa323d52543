import { act, fireEvent, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import {
  PagedList,
  QueryView,
  Screen,
  Text,
} from '../../../mobile/src/components/ui';
import { createListRows } from '../../../mobile/src/components/ui/states/listRows';
import { ApiError } from '../../../mobile/src/services/apiError';
import { renderWithProviders } from '../support/renderWithProviders';
import { createTestPhone } from '../support/testPhone';

const renderName = (name: string) => <Text>{name}</Text>;
const createError = code => new ApiError({ code, message: code });

describe('QueryView', () => {
  async function renderQuery(query) {
    const phone = createTestPhone();
    await renderWithProviders(
      <Screen>
        <QueryView query={query}>{renderName}</QueryView>
      </Screen>,
      phone,
    );
    return phone.device.network;
  }

  it('shows a skeleton while loading', async () => {
    await renderQuery({ isFetching: true });
    expect(
      screen.getByRole('progressbar', { name: 'Loading' }),
    ).toBeOnTheScreen();
  });

  it('offers Retry after a timeout', async () => {
    const refetch = jest.fn();
    await renderQuery({ error: createError('timeout'), refetch });
    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
    expect(refetch).toHaveBeenCalledTimes(1);
  });

  it('keeps cached data readable under the Offline banner', async () => {
    const network = await renderQuery({
      data: 'Amara',
      error: createError('network'),
    });
    await act(async () => network.setOnline(false));
    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(screen.getByText('Amara')).toBeOnTheScreen();
  });

  it('explains that nothing is cached while offline', async () => {
    const network = await renderQuery({});
    await act(async () => network.setOnline(false));
    expect(screen.getByText('You are offline')).toBeOnTheScreen();
  });

  it('hides cached data that the server no longer serves', async () => {
    await renderQuery({ data: 'Amara', error: createError('not_found') });
    expect(screen.queryByText('Amara')).toBeNull();
    expect(
      screen.getByText('This item is no longer available.'),
    ).toBeOnTheScreen();
  });
});

describe('PagedList', () => {
  const renderList = query =>
    renderWithProviders(
      <PagedList
        query={query}
        getKey={String}
        renderItem={renderName}
        empty={<Text>Nobody yet</Text>}
      />,
    );

  it('shows the empty state for an empty page', async () => {
    await renderList({ data: { pages: [{ items: [] }] } });
    expect(await screen.findByText('Nobody yet')).toBeOnTheScreen();
  });

  it('fetches the next page when the end is in view', async () => {
    const fetchNextPage = jest.fn();
    await renderList({
      data: { pages: [{ items: ['Amara'] }] },
      hasNextPage: true,
      fetchNextPage,
    });
    await screen.findByText('Amara');
    expect(fetchNextPage).toHaveBeenCalled();
  });

  it('fetches a failed page again only on Retry', async () => {
    const fetchNextPage = jest.fn();
    await renderList({
      data: { pages: [{ items: ['Amara'] }] },
      hasNextPage: true,
      isFetchNextPageError: true,
      error: createError('timeout'),
      fetchNextPage,
    });
    await screen.findByText('Amara');
    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
    expect(fetchNextPage).toHaveBeenCalledTimes(1);
  });

  it('lays out each item once, in order', () => {
    fc.assert(
      fc.property(
        fc.array(fc.nat(20)),
        fc.integer({ min: 1, max: 3 }),
        (items, columnCount) => {
          const uniqueItems = [...new Set(items)];
          const rows = createListRows(items, columnCount, String);
          expect(rows.flatMap(row => row.items)).toEqual(uniqueItems);
          expect(rows).toHaveLength(
            Math.ceil(uniqueItems.length / columnCount),
          );
        },
      ),
      { seed: 1 },
    );
  });
});
