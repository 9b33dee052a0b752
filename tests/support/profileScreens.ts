import { act, fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime, enterText, pressButton, renderApp } from '@/tests/support/renderApp';
import { addTestProfile } from '@/tests/support/testServices';

/** Saves a profile and opens it in the editor. */
export async function renderEditor(context, profileOverrides = {}) {
  const profile = await addTestProfile(context, profileOverrides);
  await renderApp(context, `/profiles/${profile.id}/edit`);
  await advanceTime(0);
  return profile;
}

/** Chooses an action from the menu of a profile row or a target card. */
export async function chooseAction(ownerName, actionLabel) {
  await pressButton(`Actions for ${ownerName}`);
  await pressButton(actionLabel);
}

export async function enterFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) await enterText(label, text);
}

export async function blurField(label) {
  await act(async () => fireEvent(screen.getByLabelText(label), 'blur'));
}

export function getFieldTexts(...labels) {
  return labels.map((label) => screen.getByLabelText(label).props.value);
}

/** The names of the profile rows or target cards, in render order. */
export function getRowNames() {
  return screen
    .queryAllByLabelText(/^Actions for /)
    .map((button) => button.props.accessibilityLabel.replace('Actions for ', ''));
}
