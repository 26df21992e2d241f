import './renderingSetup';
import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { cleanupAsync, render, screen } from '@testing-library/react-native';
import { Linking, TextInput } from 'react-native';
import { App } from '../../../src/App';
import { createServices } from '../../../src/services/createServices';
import { createPhone } from './phone';

function DateTimeDialog({ label, onChange }) {
  return <TextInput aria-label={`${label} picker`} onChangeText={onChange} />;
}

/** Starts the app on `phone`, after closing any running app. `link` is an app path to open. */
export async function launchApp(phone, { link } = {}) {
  await cleanupAsync();
  Linking.getInitialURL.mockResolvedValue(link ? `hourwell://app${link}` : null);
  const adapters = { DateTimeDialog, SheetTextInput: BottomSheetTextInput, ...phone.adapters };
  render(<App adapters={adapters} />);
}

export function saveSession(phone, member) {
  return createServices(phone.adapters).session.save({ token: member.token, memberId: member.id });
}

/** Starts the app on a new phone on which `member` is signed in, and returns the phone. */
export async function launchAppAs(server, member, { link, adapters } = {}) {
  const phone = createPhone(server, adapters);
  await saveSession(phone, member);
  await launchApp(phone, { link });
  await screen.findByText(/^Hello, /, { includeHiddenElements: true });
  return phone;
}
