const TOGGLES = '[role=checkbox], [role=radio], [role=switch], [role=tab]';

/** A phone's keyboard presses any control with Space; react-native-web presses only buttons. */
export function pressWithSpace(event: KeyboardEvent): void {
  const {key, target} = event;
  if (key === ' ' && target instanceof HTMLElement && target.matches(TOGGLES)) {
    event.preventDefault();
    target.click();
  }
}
