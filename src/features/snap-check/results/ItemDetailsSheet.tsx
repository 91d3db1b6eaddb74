import type { FodmapCheckItem } from '@/api';
import {
  Button,
  Callout,
  capitalizeText,
  Card,
  Column,
  formatList,
  Row,
  Sheet,
  Text,
} from '@/design-system';
import { FODMAP_GROUPS, LevelBadge } from '@/features/foods';

import { CHECK_KINDS, type CheckKind } from '../checkKinds';
import { ReasonList } from './ReasonList';
import { listAllReasons } from '../items/conflictReasons';

/** Returns the facts that `item` has, each with its title. */
function listFacts(item: FodmapCheckItem, kind: CheckKind): { title: string; text: string }[] {
  const statedNames = item.ingredients.filter((name) => !item.usualIngredients.includes(name));
  const groupLines = item.groups
    .map((id) => FODMAP_GROUPS[id])
    .map(({ label, examples }) => `${label}, as in ${examples.toLowerCase()}`);
  return [
    { title: CHECK_KINDS[kind].statedTitle, text: formatList(statedNames) },
    { title: 'Usually made with', text: formatList(item.usualIngredients) },
    { title: 'Words not recognised', text: item.unreadWords.join(', ') },
    { title: 'FODMAP groups', text: groupLines.join('\n') },
  ].filter((fact) => fact.text !== '');
}

interface ItemDetailsSheetProps {
  item: FodmapCheckItem;
  kind: CheckKind;
  /** Undefined for a food on a plate, which is logged as a whole. */
  onLog: (() => void) | undefined;
  onCorrect: () => void;
  onRemove: () => void;
  onClose: () => void;
}

export function ItemDetailsSheet({ item, kind, onLog, ...props }: ItemDetailsSheetProps) {
  const facts = listFacts(item, kind);
  const footer = (
    <>
      {onLog && <Button label="Log as meal" onPress={onLog} />}
      <Row justify="space-evenly">
        <Button variant="text" icon="edit" label="Correct" onPress={props.onCorrect} />
        <Button
          variant="text"
          icon="delete-outline"
          label="Remove"
          isDestructive
          onPress={props.onRemove}
        />
      </Row>
    </>
  );

  return (
    <Sheet title={item.name} footer={footer} onClose={props.onClose}>
      <Column gap="sm">
        {!!item.description && <Text color="secondary">{item.description}</Text>}
        <Row gap="sm">
          <Text variant="label">FODMAP level</Text>
          <LevelBadge level={item.level} />
        </Row>
        <ReasonList reasons={listAllReasons(item)} />
      </Column>
      {item.level === 'unknown' && (
        <Callout icon="help-outline" title="Not enough to go on">
          It could still be high in FODMAPs or have your triggers. If you find out what’s in it, tap
          Correct to add that.
        </Callout>
      )}
      {!!item.question && (
        <Card gap="xxs">
          <Text variant="captionStrong" color="secondary">
            {CHECK_KINDS[kind].questionTitle}
          </Text>
          <Text variant="headline">{`“${item.question}”`}</Text>
        </Card>
      )}
      {facts.length > 0 && (
        <Card gap="md">
          {facts.map(({ title, text }) => (
            <Column key={title} accessible aria-label={`${title}: ${text}`} gap="xxs">
              <Text variant="captionStrong" color="secondary">
                {title}
              </Text>
              <Text>{capitalizeText(text)}</Text>
            </Column>
          ))}
        </Card>
      )}
    </Sheet>
  );
}
