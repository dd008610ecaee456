export const formats = {
  thousands: '%{value}K',
  millions: '%{value}M',
  runtime: { minutes: '%{minutes}m', hours: '%{hours}h', hoursAndMinutes: '%{hours}h %{minutes}m' },
  relativeTime: {
    now: 'just now',
    minutes: '%{count}m ago',
    hours: '%{count}h ago',
    days: '%{count}d ago',
  },
  distance: { kilometers: '%{value} km', miles: '%{value} mi' },
} as const;
