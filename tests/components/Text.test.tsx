import { render, screen } from '@testing-library/react-native';

import { Text } from '@/components/Text';

it.each([
  { variant: 'heading', expected: 1.25 },
  { variant: 'body', expected: 2 },
] as const)('limits the font scale of variant=$variant to $expected', ({ variant, expected }) => {
  render(<Text variant={variant}>Comunidades</Text>);

  expect(screen.getByText('Comunidades')).toHaveProp('maxFontSizeMultiplier', expected);
});
