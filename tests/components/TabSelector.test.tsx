import { fireEvent, render, screen } from '@testing-library/react-native';

import { TabSelector } from '@/components/TabSelector';

const TABS = [
  { value: 'reviews', label: 'Reviews' },
  { value: 'lists', label: 'Lists' },
];

it('marks the current tab as selected', () => {
  render(<TabSelector tabs={TABS} value="lists" onChange={jest.fn()} />);

  expect(screen.getByRole('tab', { selected: true })).toHaveTextContent('Lists');
});

it('reports the value of the pressed tab', () => {
  const onChange = jest.fn();
  render(<TabSelector tabs={TABS} value="lists" onChange={onChange} />);

  fireEvent.press(screen.getByRole('tab', { name: 'Reviews' }));

  expect(onChange).toHaveBeenCalledWith('reviews');
});
