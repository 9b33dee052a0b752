import { createContext } from 'react';
import type { TextInput } from 'react-native';

/** The editor's inputs by field path. react-hook-form can focus an input but cannot measure it. */
export type ProfileInputs = Map<string, TextInput | null>;

export const ProfileInputsContext = createContext<ProfileInputs | null>(null);
