import type { LucideIcon } from 'lucide-react-native';
import { Icon, Row, Typography } from '../../../components';

export function IconNote({ icon, text }: { icon: LucideIcon; text: string }) {
  return (
    <Row gap="md">
      <Icon icon={icon} size={22} color="textSecondary" />
      <Typography variant="secondary" color="textSecondary">
        {text}
      </Typography>
    </Row>
  );
}
