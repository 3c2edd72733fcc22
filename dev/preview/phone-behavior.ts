import { TextInput } from 'react-native';

const TAP_TOLERANCE_PX = 12;

/** Fills the gaps between react-native-web and a phone that the app would otherwise notice. */
export function imitatePhone(): void {
  // The bottom sheet calls this method, which react-native-web has only under its former name.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

  // On a phone a drag cancels the press beneath it; a browser sends a click after it.
  let pressX = 0;
  let pressY = 0;
  addEventListener(
    'pointerdown',
    event => ([pressX, pressY] = [event.clientX, event.clientY]),
    true,
  );
  addEventListener(
    'click',
    event => {
      const isPointerClick = event.detail > 0;
      if (
        isPointerClick &&
        Math.hypot(event.clientX - pressX, event.clientY - pressY) > TAP_TOLERANCE_PX
      )
        event.stopPropagation();
    },
    true,
  );
}
