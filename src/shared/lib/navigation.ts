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

/** Opens a new offer that becomes the plan's scenario once it is saved. */
export function openOfferForPlan(): void {
  router.navigate('/scenarios/new?useInPlan=true');
}
