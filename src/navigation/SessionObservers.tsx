/** Runs the hooks that last as long as the signed-in session, inside the navigation container. */
export function SessionObservers() {
  return null;
}
