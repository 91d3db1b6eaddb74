import { router } from 'expo-router';
import { useState } from 'react';

import type { FodmapCheck, FodmapCheckItem } from '@/api';
import {
  Button,
  Callout,
  IconButton,
  ListGroup,
  navigateBack,
  Screen,
  Section,
} from '@/design-system';
import { buildHowItWorksAction } from '@/features/about';
import { useCatalog } from '@/features/foods';
import { type LogRequest, LogSheet } from '@/features/journal';
import { useUndoableDelete } from '@/sync';

import { CheckHeading } from '../CheckHeading';
import { CHECK_KINDS } from '../checkKinds';
import { ItemDetailsSheet } from './ItemDetailsSheet';
import { ItemFormSheet } from './ItemFormSheet';
import { ItemRow } from './ItemRow';
import { ResultsSkeleton } from './ResultsSkeleton';
import { useRemoveItem } from './useRemoveItem';
import { hasSameText, type ItemText } from '../items/itemText';
import { buildMealDraft } from '../items/mealDraft';
import { groupItems, summarizeResults } from '../items/resultSections';
import { useCurrentItems } from '../items/useCurrentItems';

// The most items that PUT /fodmap-checks/<id> accepts.
const MAX_ITEM_COUNT = 200;

type OpenSheet =
  | { type: 'details'; text: ItemText }
  | { type: 'form'; text?: ItemText }
  | { type: 'meal'; request: LogRequest };

function openCamera() {
  router.dismissTo('/snap-check');
}

export function CheckResults({ check }: { check: FodmapCheck }) {
  const { index: foodIndex } = useCatalog();
  const items = useCurrentItems(check);
  const deleteCheck = useUndoableDelete('fodmap-checks', 'Check deleted');
  const removeItem = useRemoveItem(check);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  if (!items) return <ResultsSkeleton />;

  const { kind } = check;
  const closeSheet = () => setSheet(null);
  const openItem = sheet?.type === 'details' && items.find((item) => hasSameText(item, sheet.text));

  function openMealForm(mealItems: FodmapCheckItem[]) {
    const record = buildMealDraft(foodIndex, check, mealItems);
    setSheet({ type: 'meal', request: { collection: 'meals', record } });
  }

  const deleteButton = (
    <IconButton
      icon="delete-outline"
      label="Delete check"
      onPress={() => {
        navigateBack();
        deleteCheck(check.id);
      }}
    />
  );
  const footer =
    kind === 'plate' ? (
      <>
        <Button label="Log as meal" onPress={() => openMealForm(items)} />
        <Button variant="text" label="Check another photo" onPress={openCamera} />
      </>
    ) : (
      <Button label="Check another photo" onPress={openCamera} />
    );

  return (
    <Screen title={CHECK_KINDS[kind].title} headerAction={deleteButton} footer={footer}>
      <CheckHeading check={check} {...summarizeResults(items, kind)} />
      {groupItems(items, kind).map((section) => (
        <Section key={section.title} title={section.title}>
          <ListGroup>
            {section.items.map((item, index) => (
              <ItemRow
                key={index}
                item={item}
                kind={kind}
                onPress={() => setSheet({ type: 'details', text: item })}
              />
            ))}
          </ListGroup>
        </Section>
      ))}
      {items.length < MAX_ITEM_COUNT && (
        <Button
          variant="outlined"
          icon="add"
          label={`Add a ${CHECK_KINDS[kind].itemNoun}`}
          onPress={() => setSheet({ type: 'form' })}
        />
      )}
      <Callout action={buildHowItWorksAction('levels')}>
        Levels are estimates for a usual recipe and portion. This is not an allergy check.
      </Callout>

      {openItem && (
        <ItemDetailsSheet
          item={openItem}
          kind={kind}
          onLog={kind === 'menu' ? () => openMealForm([openItem]) : undefined}
          onCorrect={() => setSheet({ type: 'form', text: openItem })}
          onRemove={() => {
            closeSheet();
            removeItem(openItem);
          }}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'form' && (
        <ItemFormSheet
          check={check}
          item={sheet.text}
          onSaved={(text) => setSheet({ type: 'details', text })}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'meal' && <LogSheet request={sheet.request} onClose={closeSheet} />}
    </Screen>
  );
}
