import { fireEvent, screen } from '@testing-library/react-native';

import { renderPart } from '../../../../testing/render';
import { VariantField } from '../VariantField';

const choices = () => screen.getAllByRole('radio').length;

test('a long list of variants starts short, keeps the chosen one, and can be searched', async () => {
  const variants = Array.from({ length: 90 }, (_, at) => `${at % 30 ? 'Blue' : 'Gold'} Refractor /${at + 1}`);
  const onChange = jest.fn();
  await renderPart(<VariantField variants={variants} value={variants[89]} onChange={onChange} />);
  expect(choices()).toBe(6);
  expect(screen.getByRole('radio', { name: variants[89] })).toBeChecked();

  fireEvent.changeText(screen.getByLabelText('Search 90 variants'), 'refr gold');
  expect(choices()).toBe(5);
  fireEvent.press(screen.getByRole('radio', { name: 'Gold Refractor /61' }));
  expect(onChange).toHaveBeenCalledWith('Gold Refractor /61');

  fireEvent.changeText(screen.getByLabelText('Search 90 variants'), '');
  fireEvent.press(screen.getByRole('button', { name: 'Show all 90' }));
  expect(choices()).toBe(91);
});
