/** A phone's keyboard activates any control with Space. react-native-web does so only for buttons. */
export function activateOnSpace(event: KeyboardEvent): void {
  const { key, repeat, target } = event;
  if (
    key === ' ' &&
    target instanceof HTMLDivElement &&
    target.matches('[role=switch], [role=radio], [role=tab]')
  ) {
    event.preventDefault();
    if (!repeat) {
      target.click();
    }
  }
}
