/** An undo history of immutable states. */
export interface History<State> {
  past: State[];
  present: State;
  future: State[];
}

export function createHistory<State>(present: State): History<State> {
  return { past: [], present, future: [] };
}

export function pushState<State>({ past, present }: History<State>, state: State): History<State> {
  return { past: [...past, present], present: state, future: [] };
}

export function undoState<State>(history: History<State>): History<State> {
  const { past, present, future } = history;
  const previous = past.at(-1);
  if (previous === undefined) return history;
  return { past: past.slice(0, -1), present: previous, future: [present, ...future] };
}

export function redoState<State>(history: History<State>): History<State> {
  const { past, present, future } = history;
  const [next, ...later] = future;
  if (next === undefined) return history;
  return { past: [...past, present], present: next, future: later };
}
