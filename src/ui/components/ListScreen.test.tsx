import { act, render, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { ListScreen } from './ListScreen';
import { Row } from './Row';
import { Skeleton } from './Skeleton';

const renderItem = ({ item }) => <Row label={item} />;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a long list renders only its first rows', () => {
  const labels = Array.from({ length: 2_000 }, (_, index) => `Market ${index}`);
  render(<ListScreen data={labels} renderItem={renderItem} />);

  expect(screen.getAllByText(/^Market/).length).toBeLessThan(30);
});

test('an empty list shows emptyState', () => {
  render(
    <ListScreen data={[]} renderItem={renderItem} emptyState={<Skeleton label="Loading" />} />,
  );

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('the refresh spinner shows until onRefresh settles', async () => {
  let finishRefresh;
  const onRefresh = () => new Promise((resolve) => (finishRefresh = resolve));
  render(<ListScreen data={[]} renderItem={renderItem} onRefresh={onRefresh} />);
  const getRefreshProps = () => screen.UNSAFE_getByType(RefreshControl).props;

  act(() => getRefreshProps().onRefresh());
  expect(getRefreshProps().refreshing).toBe(true);
  await act(async () => finishRefresh());

  expect(getRefreshProps().refreshing).toBe(false);
});
