import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { haveAnswer, sentPing } from '../../../../testing/pings';
import { renderPart } from '../../../../testing/render';
import { asCollector, sampleMe } from '../../../../testing/samples';
import { Answers } from '../Answers';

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
