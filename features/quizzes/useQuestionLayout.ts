import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WINDOW_HEIGHT = 720;

const REGULAR_LAYOUT = {
  ringSize: 96,
  textVariant: 'subheading',
  headerClassName: 'gap-7 pb-5 pt-9',
  optionsClassName: 'gap-gap',
  optionClassName: 'min-h-[60px]',
} as const;

const COMPACT_LAYOUT = {
  ringSize: 68,
  textVariant: 'section',
  headerClassName: 'gap-3 pb-3',
  optionsClassName: 'gap-2',
  optionClassName: 'min-h-button',
} as const;

/** Returns sizes that fit a question and its options on the screen without scrolling. */
export function useQuestionLayout() {
  return useWindowDimensions().height >= MIN_REGULAR_WINDOW_HEIGHT
    ? REGULAR_LAYOUT
    : COMPACT_LAYOUT;
}
