/**
 * Any app or web page can open a link to Uptower. A link may start the app but selects no screen,
 * so it cannot cause a probe, a login or a write, or interrupt a session.
 */
export function redirectSystemPath({ initial }: { initial: boolean }): string | null {
  return initial ? '/' : null;
}
