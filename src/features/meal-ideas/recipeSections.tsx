import { useState } from 'react';
import { View } from 'react-native';

import type { Recipe, RecipeIngredient } from '@/api';
import {
  capitalizeText,
  Card,
  Column,
  createStyles,
  Icon,
  ListGroup,
  playSelectionHaptic,
  radius,
  Row,
  Section,
  spacing,
  Text,
  Touchable,
} from '@/design-system';

const STEP_NUMBER_PATTERN = /^\d+\.\s*/;

function IngredientRow({ name, measure, preparation }: RecipeIngredient) {
  const styles = useStyles();
  const [isChecked, setIsChecked] = useState(false);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => {
        playSelectionHaptic();
        setIsChecked(!isChecked);
      }}
      style={styles.ingredient}
    >
      <Icon
        name={isChecked ? 'check-box' : 'check-box-outline-blank'}
        color={isChecked ? 'action' : 'secondary'}
      />
      <Column isFlexible>
        <Text
          variant="label"
          color={isChecked ? 'secondary' : 'text'}
          style={isChecked && styles.checkedName}
        >
          {capitalizeText(name)}
        </Text>
        {!!preparation && (
          <Text variant="caption" color="secondary">
            {capitalizeText(preparation)}
          </Text>
        )}
      </Column>
      <Text color="secondary" align="right" style={styles.measure}>
        {measure}
      </Text>
    </Touchable>
  );
}

export function IngredientChecklist({ recipe }: { recipe: Recipe }) {
  return (
    <Section title="Ingredients" detail={`Serves ${recipe.servings}`}>
      <ListGroup>
        {recipe.ingredients.map((ingredient, index) => (
          <IngredientRow key={index} {...ingredient} />
        ))}
      </ListGroup>
    </Section>
  );
}

export function StepList({ recipe }: { recipe: Recipe }) {
  const styles = useStyles();
  return (
    <Section title="Steps">
      <Card gap="lg">
        {recipe.instructions.split('\n').map((line, index) => (
          <Row key={index} accessible gap="md" align="flex-start">
            <View style={styles.stepNumber}>
              <Text variant="captionStrong" color="selected" scaleLimit="tile">
                {index + 1}
              </Text>
            </View>
            <Text isFlexible>{line.replace(STEP_NUMBER_PATTERN, '')}</Text>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

const useStyles = createStyles(({ tones }) => ({
  ingredient: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  checkedName: { textDecorationLine: 'line-through' },
  measure: { maxWidth: '35%' },
  stepNumber: {
    alignItems: 'center',
    justifyContent: 'center',
    width: spacing.xxl,
    height: spacing.xxl,
    borderRadius: radius.pill,
    backgroundColor: tones.selected.fill,
  },
}));
