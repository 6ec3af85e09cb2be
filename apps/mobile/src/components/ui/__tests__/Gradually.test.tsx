import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { Gradually } from '../Gradually';

const drawn: string[] = [];

function Row({ name }: { name: string }) {
  drawn.push(name);
  return <Text>{name}</Text>;
}

test('every row is drawn in the end, in order and only once', async () => {
  const names = Array.from({ length: 23 }, (_, n) => `row ${n}`);
  await render(
    <Gradually>
      {names.map((name) => (
        <Row key={name} name={name} />
      ))}
    </Gradually>,
  );
  expect(await screen.findByText('row 22')).toBeOnTheScreen();
  expect(drawn).toEqual(names);
});
