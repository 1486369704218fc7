import type { LayoutRectangle } from 'react-native';
import { createStore } from 'zustand';

/** The measured header of a screen, in the coordinates of the window. */
export interface HeaderLayout {
  syncBar: LayoutRectangle;
  bottom: number;
}

/** The header of the focused screen. Empty while that screen has no sync bar. */
export const headerLayoutStore = createStore<{ screenId?: string; header?: HeaderLayout }>(
  () => ({}),
);
