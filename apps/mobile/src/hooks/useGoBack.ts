import { useRouter, type Href } from 'expo-router';

/** Goes back, or to `fallbackHref` when the screen was opened by a link and has no history. */
export function useGoBack(fallbackHref: Href = '/'): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace(fallbackHref));
}
