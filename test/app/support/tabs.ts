import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pass } from './renderApp';

/** iOS has no tab role, so a tab is a button labelled "Log, tab, 2 of 3". */
export function queryTab(name) {
  return Platform.OS === 'ios'
    ? screen.queryByRole('button', { name: new RegExp(`^${name}, `) })
    : screen.queryByRole('tab', { name });
}

export async function openTab(name) {
  fireEvent.press(queryTab(name));
  await pass(500);
}
