import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { haveAnswer, sentPing } from '../../../../testing/pings';
import { renderPart } from '../../../../testing/render';
import { asCollector, sampleMe } from '../../../../testing/samples';
import { Answers } from '../Answers';
import { StatusHeader } from '../StatusHeader';

const untilListed = (count: number) => waitFor(() => expect(screen.getAllByTestId('answer')).toHaveLength(count));

test('many answers unfold a part at a time, until all are listed', async () => {
  const responses = Array.from({ length: 62 }, (_, n) => haveAnswer('ping', `vendor ${n}`, n + 2));
  await renderPart(<Answers ping={sentPing('ping', { responses })} />, { me: sampleMe({ attendance: asCollector }) });
  await untilListed(10);
  await userEvent.press(screen.getByText('Show 50 more answers'));
  await untilListed(60);
  await userEvent.press(screen.getByText('Show all 62 answers'));
  await untilListed(62);
  expect(screen.queryByText(/^Show /)).toBeNull();
});

test('an offer that misses the wish says so, comes last, and is not the best price', async () => {
  const copy = { name: 'Charizard', set: 'Base Set', number: '4', variant: null, grade: null };
  const responses = [
    haveAnswer('ping', 'Worn', 2, { price: 10, copy: { ...copy, condition: 'Damaged' } }),
    haveAnswer('ping', 'Fresh', 3, { price: 90, copy: { ...copy, condition: 'NM' } }),
  ];
  const ping = sentPing('ping', { responses, condition: 'Lightly Played' });
  await renderPart(
    <>
      <StatusHeader ping={ping} />
      <Answers ping={ping} />
    </>,
    { me: sampleMe({ attendance: asCollector }) },
  );
  await untilListed(2);
  const [first, last] = screen.getAllByTestId('answer');
  expect(first).not.toHaveTextContent(/Below/);
  expect(last).toHaveTextContent(/Worn.*Below Lightly Played/);
  expect([screen.getAllByText('$90').length, screen.getAllByText('$10').length]).toEqual([2, 1]);
});
