import { router } from 'expo-router';

export function openPerson({ personId }: { personId: string }): void {
  router.push(`/people/${personId}`);
}

export function openCredits(titleId: string): void {
  router.push(`/titles/${titleId}/credits`);
}
