import type { Food } from '@/api';
import { Badge, capitalizeText } from '@/design-system';

export function LevelBadge({ level }: { level: Food['level'] }) {
  return <Badge label={capitalizeText(level)} tone={level} />;
}
