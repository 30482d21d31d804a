import { Dimensions } from "react-native";
import { KeyboardController, useKeyboardState } from "react-native-keyboard-controller";

function setKeyboardHeight(height: number): void {
  const state = { ...KeyboardController.state(), height, isVisible: height > 0 };
  jest.mocked(useKeyboardState).mockImplementation((selector) => (selector ? selector(state) : state));
}

/** Runs the tests of the enclosing `describe` with an open keyboard that leaves `remainingHeightPt` of the window. */
export function openKeyboardInEachTest(remainingHeightPt: number): void {
  beforeAll(() => setKeyboardHeight(Dimensions.get("window").height - remainingHeightPt));
  afterAll(() => setKeyboardHeight(0));
}
