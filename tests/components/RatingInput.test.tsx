import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { RatingInput } from '@/components/RatingInput';
import { renderScreen } from '@/tests/support/renderScreen';

/** Each star occupies 50 points. */
async function renderRatingInput(score: number | null) {
  const onChange = jest.fn();
  await renderScreen(<RatingInput score={score} starSize={40} onChange={onChange} />);
  return onChange;
}

function slideToOffset(x: number, finalState: State) {
  act(() =>
    fireGestureHandler(getByGestureTestId('rating-pan'), [
      { state: State.BEGAN, x: 10 },
      { state: State.ACTIVE, x: 20 },
      { state: State.ACTIVE, x },
      { state: finalState, x },
    ]),
  );
}

it.each([
  { x: 0, expected: 0.5 },
  { x: 170, expected: 3.5 },
  { x: 180, expected: 4 },
])('rates $expected for a tap at x=$x', async ({ x, expected }) => {
  const onChange = await renderRatingInput(null);

  act(() => fireGestureHandler(getByGestureTestId('rating-tap'), [{ state: State.ACTIVE, x }]));

  expect(onChange.mock.calls).toEqual([[expected]]);
});

it('rates 5 once when a slide ends beyond the last star', async () => {
  const onChange = await renderRatingInput(null);

  slideToOffset(400, State.END);

  expect(onChange.mock.calls).toEqual([[5]]);
});

it('keeps the score when a slide is cancelled', async () => {
  const onChange = await renderRatingInput(2);

  slideToOffset(200, State.CANCELLED);

  expect(onChange).not.toHaveBeenCalled();
});

it.each([
  { actionName: 'increment', expected: 3.5 },
  { actionName: 'decrement', expected: 2.5 },
])(
  'moves half a star on the $actionName screen-reader action',
  async ({ actionName, expected }) => {
    const onChange = await renderRatingInput(3);

    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName },
    });

    expect(onChange).toHaveBeenCalledWith(expected);
  },
);
