import "@/global.css";
import { render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { KeepMounted } from "./keep-mounted";

function createElement(isHidden, text) {
  return (
    <KeepMounted isHidden={isHidden}>
      <Text>{text}</Text>
    </KeepMounted>
  );
}

test("hidden children are transparent and take no touches", () => {
  render(createElement(false, "first"));

  screen.rerender(createElement(true, "first"));

  expect(screen.root).toHaveStyle({ opacity: 0, pointerEvents: "none" });
});

test("hidden children take no update", () => {
  render(createElement(false, "first"));

  screen.rerender(createElement(true, "second"));

  expect(screen.getByText("first", { includeHiddenElements: true })).toBeOnTheScreen();
});
