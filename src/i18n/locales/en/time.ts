export const time = {
  minutes: '{{minutes}}\u00a0min',
  hours: '{{hours}}\u00a0h',
  hoursAndMinutes: '{{hours}}\u00a0h {{minutes}}\u00a0min',
  hoursAndMinutesCompact: '{{hours}}\u00a0h\u00a0{{minutes}}',
  today: 'Today',
  yesterday: 'Yesterday',
  dayAndTime: '{{day}}, {{time}}',
} as const;
