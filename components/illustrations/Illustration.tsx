import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IllustrationName } from '@/types/menu';

import { DrinkGlass } from './DrinkGlass';
import { DRINK_RECIPES, type DrinkName } from './drinkRecipes';
import { FOOD_IMAGES } from './foodImages';

function isDrink(name: IllustrationName): name is DrinkName {
  return name in DRINK_RECIPES;
}

/** A decorative drawing of a drink or food, without a background. */
export function Illustration({ name, size }: { name: IllustrationName; size: number }): ReactNode {
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      {isDrink(name) ? (
        <DrinkGlass recipe={DRINK_RECIPES[name]} size={size} />
      ) : (
        <Image source={FOOD_IMAGES[name]} contentFit="contain" style={styles.food} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  food: { width: '86%', height: '86%' },
});
