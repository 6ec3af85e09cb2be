import { act, render, screen } from '@testing-library/react-native';
import { startTransition, Suspense, use, useState } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { List, Text } from '..';

test('rows from a render that is never committed do not reach the list', async () => {
  const never = new Promise(() => {});
  const Stall = ({ on }) => (on ? use(never) : null);
  const seen = new Set();
  let setRows;
  function Screen() {
    const [rows, set] = useState(['Mew']);
    setRows = set;
    return (
      <Suspense>
        <List data={rows} keyExtractor={(row) => (seen.add(row), row)} renderItem={({ item }) => <Text>{item}</Text>} />
        <Stall on={rows.includes('Abandoned')} />
      </Suspense>
    );
  }
  render(
    <SafeAreaInsetsContext value={{ top: 0, bottom: 0, left: 0, right: 0 }}>
      <Screen />
    </SafeAreaInsetsContext>,
  );
  await screen.findByText('Mew');

  await act(async () => startTransition(() => setRows(['Abandoned', 'Mew'])));
  await act(async () => setRows(['Eevee', 'Mew']));
  await screen.findByText('Eevee');
  expect(seen).toEqual(new Set(['Mew', 'Eevee']));
});
