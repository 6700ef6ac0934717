import {boxOf, CONTROLS, nameOf, showing, styleOf, takesTap} from './dom';

const TARGET = 44;

const STATES = {
  checkbox: 'aria-checked',
  radio: 'aria-checked',
  switch: 'aria-checked',
  tab: 'aria-selected',
  slider: 'aria-valuenow',
};

const looksTappable = element => styleOf(element).cursor === 'pointer';

function faultsOf(control) {
  const {width, height} = boxOf(control);
  const state = STATES[control.role];
  return [
    !control.ariaLabel?.trim() && 'has no name',
    state && !control.hasAttribute(state) && `has no ${state}`,
    Math.round(Math.min(width, height)) < TARGET &&
      `is only ${Math.round(width)}×${Math.round(height)}`,
  ]
    .filter(Boolean)
    .map(fault => `${nameOf(control)} ${fault}`);
}

export function controlFaults() {
  const roleless = showing(`:not(${CONTROLS}, :has([role=slider]))`).filter(
    element => looksTappable(element) && !looksTappable(element.parentElement),
  );
  return [
    ...roleless.map(element => `${nameOf(element)} has no role`),
    ...showing(CONTROLS).flatMap(faultsOf),
  ];
}

export const alertsInView = () =>
  showing('[role=alert]').filter(takesTap).map(nameOf);
