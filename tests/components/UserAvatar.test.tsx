import { render, screen } from '@testing-library/react-native';

import { UserAvatar } from '@/components/UserAvatar';

it.each([
  { displayName: 'Íris da Rocha', initials: 'ÍR' },
  { displayName: 'Ana "Co"', initials: 'AC' },
  { displayName: 'Ana 🎬', initials: 'A' },
  { displayName: '🎬', initials: '🎬' },
])('shows $initials for $displayName', ({ displayName, initials }) => {
  render(<UserAvatar user={{ displayName }} />);

  expect(screen.getByText(initials, { includeHiddenElements: true })).toBeOnTheScreen();
});
