import { Typography } from './Typography';

/** A sentence above a screen's main button, usually why that button is disabled. */
export function FooterHint({ text }: { text: string }) {
  return (
    <Typography variant="secondary" color="textSecondary" align="center">
      {text}
    </Typography>
  );
}
