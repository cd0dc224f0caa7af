import {eventually} from './eventually';

/** Draws the running app, as its scene or its activity does. */
export function openWindow(phone, link = null) {
  const {createElement} = require('react');
  const {render, fireEvent} = require('@testing-library/react-native/pure');
  const isIos = phone.os === 'ios';
  phone.intentLink = isIos ? null : link;
  const properties = isIos && link ? {launchLink: link} : {};
  const screen = render(createElement(phone.process.Root, properties));
  phone.process.screen = screen;
  // The app answers its database in its own time, as on a phone.
  global.IS_REACT_ACT_ENVIRONMENT = false;

  const find = (role, name) =>
    eventually(() => screen.getAllByRole(role, {name})[0]);
  return {
    ...screen,
    find,
    press: async (role, name) => fireEvent.press(await find(role, name)),
    type: (label, text) =>
      fireEvent.changeText(screen.getByLabelText(label), text),
  };
}
