import { screen } from '@testing-library/react-native';

import { FormField } from '@/components/FormField';
import { renderScreen } from '@/tests/support/renderScreen';

it('counts an emoji as one character', async () => {
  await renderScreen(<FormField label="Note" value="Wow 🎬" maxCharacterCount={2000} />);

  expect(screen.getByText('5 / 2,000')).toBeOnTheScreen();
});

it('replaces the hint with the error', async () => {
  await renderScreen(
    <FormField label="Name" value="" hint="Shown to others" error="Enter a name" />,
  );

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a name');
  expect(screen.queryByText('Shown to others')).toBeNull();
});
