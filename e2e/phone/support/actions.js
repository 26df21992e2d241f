// What a person does on the phone. Each action waits for its target, found by role and label.
import { act, fireEvent, screen } from '@testing-library/react-native';

/** `name` matches the element's label, or any one text inside it. */
export async function pressElement(role, name) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name) {
  return pressElement('button', name);
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

function openField(label) {
  return pressButton(new RegExp(`^${label.replace(/[()]/g, '\\$&')}: `));
}

export async function selectOption(label, optionName) {
  await openField(label);
  await pressElement('radio', optionName);
}

/** `value` is YYYY-MM-DD or HH:mm. */
export async function pickDateTime(label, value) {
  await openField(label);
  await typeText(`${label} picker`, value);
}

/** Sends the event of the native back button and of the swipe gesture. */
export function navigateBack() {
  const topScreen = screen.UNSAFE_root.findAll(node => node.type === 'RNSScreen').at(-1);
  act(() => topScreen.props.onDismissed({ nativeEvent: { dismissCount: 1 } }));
}

export async function signIn(server, email) {
  await typeText('Work e-mail', email);
  await pressButton('Send code');
  await screen.findByText('Check your e-mail');
  await typeText('Code', await server.mailer.getSignInCode(email));
  await pressButton('Sign in');
}
