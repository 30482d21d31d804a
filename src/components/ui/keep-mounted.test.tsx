import "@/global.css";
import { render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { KeepMounted } from "./keep-mounted";

function createKeepMounted(isHidden, text) {
  return (
    <KeepMounted isHidden={isHidden}>
      <Text>{text}</Text>
    </KeepMounted>
  );
}

test("hidden children are transparent and take no touches", () => {
  render(createKeepMounted(false, "first"));

  screen.rerender(createKeepMounted(true, "first"));

  expect(screen.root).toHaveStyle({ opacity: 0, pointerEvents: "none" });
});

test("hidden children take no update", () => {
  render(createKeepMounted(false, "first"));

  screen.rerender(createKeepMounted(true, "second"));

  expect(screen.getByText("first", { includeHiddenElements: true })).toBeOnTheScreen();
});
