import { router } from 'expo-router';

/** Goes back, or to the Dashboard when a deep link left no history. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Opens a result with Optimize beneath it, from whichever tab. */
export function openRun(runId: string): void {
  router.navigate(`/optimize/${runId}`, { withAnchor: true });
}

export function openOptimize(): void {
  router.navigate('/optimize');
}
