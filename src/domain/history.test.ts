import { createHistory, pushState, redoState, undoState } from './history';

const history = pushState(pushState(createHistory('a'), 'b'), 'c');

test('undo returns to the previous state', () => {
  expect(undoState(history).present).toBe('b');
});

test('redo reverses undo', () => {
  expect(redoState(undoState(history))).toEqual(history);
});

test('a new state discards the states that could be redone', () => {
  expect(redoState(pushState(undoState(history), 'd')).present).toBe('d');
});
