import { useInfiniteQuery } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';

import { PagedList } from '@/components/PagedList';
import { Text } from '@/components/Text';
import { createPagedQueryOptions, type Page } from '@/lib/api/pagination';
import { renderScreen, setIsOnline } from '@/tests/support/renderScreen';
import { stallRequest } from '@/tests/support/fakeApi';

function NameList({ fetchPage }: { fetchPage: (cursor?: string) => Promise<Page<string>> }) {
  const query = useInfiniteQuery(createPagedQueryOptions(['names'], fetchPage));
  return (
    <PagedList
      query={query}
      skeleton={null}
      emptyView={<Text>No names</Text>}
      renderItem={({ item }) => <Text>{item}</Text>}
    />
  );
}

it('announces loading until the first page arrives', async () => {
  await renderScreen(<NameList fetchPage={stallRequest} />);

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('shows the empty view for an empty first page', async () => {
  await renderScreen(<NameList fetchPage={async () => ({ items: [], nextCursor: null })} />);

  expect(await screen.findByText('No names')).toBeOnTheScreen();
});

it('loads the next page when the end is in view', async () => {
  const fetchPage = async (cursor?: string) =>
    cursor ? { items: ['Bia'], nextCursor: null } : { items: ['Ana'], nextCursor: 'second' };

  await renderScreen(<NameList fetchPage={fetchPage} />);

  expect(await screen.findByText('Bia')).toBeOnTheScreen();
});

it('loads a failed first page on Retry', async () => {
  const fetchPage = jest
    .fn()
    .mockRejectedValueOnce(new Error('Request failed'))
    .mockResolvedValue({ items: ['Ana'], nextCursor: null });
  await renderScreen(<NameList fetchPage={fetchPage} />);

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Ana')).toBeOnTheScreen();
});

it('shows the offline view when nothing is cached', async () => {
  await renderScreen(<NameList fetchPage={stallRequest} />);

  await setIsOnline(false);

  expect(await screen.findByText('This needs a connection')).toBeOnTheScreen();
});
