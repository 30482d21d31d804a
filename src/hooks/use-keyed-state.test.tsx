import { act, renderHook } from "@testing-library/react-native";
import { useKeyedState } from "./use-keyed-state";

function renderChangedState() {
  const hook = renderHook((key) => useKeyedState(key, "initial"), { initialProps: "first" });
  act(() => hook.result.current[1]("changed"));
  return hook;
}

test("keeps the state while the key stays the same", () => {
  const { result, rerender } = renderChangedState();

  rerender("first");

  expect(result.current[0]).toBe("changed");
});

test("does not restore the state when an earlier key returns", () => {
  const { result, rerender } = renderChangedState();

  rerender("second");
  rerender("first");

  expect(result.current[0]).toBe("initial");
});

test("ignores the setter of an earlier key", () => {
  const { result, rerender } = renderChangedState();
  const [, setFirstValue] = result.current;
  rerender("second");
  act(() => result.current[1]("current"));

  act(() => setFirstValue("late"));

  expect(result.current[0]).toBe("current");
});
