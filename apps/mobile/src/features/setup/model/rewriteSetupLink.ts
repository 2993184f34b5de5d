/**
 * Turns `sandglass://setup?…` into `/setup?…`. Expo Router decodes the query of a custom-scheme link
 * before it parses it, so an encoded "&" or "#" in `name` would cut off the name and what follows.
 */
export function rewriteSetupLink({ path }: { path: string }): string {
  return path.replace(/^sandglass:\/{2,3}setup\?/, '/setup?');
}
