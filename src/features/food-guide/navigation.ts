import { router } from 'expo-router';
import { Keyboard } from 'react-native';

export function openFood(name: string): void {
  Keyboard.dismiss();
  router.push({ pathname: '/foods/[name]', params: { name } });
}

/** `id` is a category's id or a FODMAP group's. */
export function openCategory(id: string): void {
  Keyboard.dismiss();
  router.push(`/foods/categories/${id}`);
}
