export const home = {
  greeting: 'Hi, {{name}}',
  settings: 'Settings',
} as const;
