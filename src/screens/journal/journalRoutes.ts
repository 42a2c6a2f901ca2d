import { router } from 'expo-router';

export function openEntryForm(plantId: string | null): void {
  router.navigate(plantId === null ? '/journal/new' : `/journal/new?plantId=${plantId}`);
}
