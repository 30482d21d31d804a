import { getIconPath } from "./icon-path";

test("starts each path at the origin, so that a relative move keeps its position", () => {
  const shapes = [
    ["path", { d: "M1 1h4" }],
    ["path", { d: "m2 2 3 3" }],
  ];

  expect(getIconPath(shapes)).toBe("M0 0M1 1h4M0 0m2 2 3 3");
});

test("draws a rectangle with its corner radius", () => {
  const shape = ["rect", { x: "3", y: "4", width: "18", height: "10", rx: "2" }];

  expect(getIconPath([shape])).toBe("M5 4H19A2 2 0 0 1 21 6V12A2 2 0 0 1 19 14H5A2 2 0 0 1 3 12V6A2 2 0 0 1 5 4Z");
});

test("draws a circle as four arcs", () => {
  const shape = ["circle", { cx: "9", cy: "8", r: "2" }];

  expect(getIconPath([shape])).toBe("M9 6H9A2 2 0 0 1 11 8V8A2 2 0 0 1 9 10H9A2 2 0 0 1 7 8V8A2 2 0 0 1 9 6Z");
});

test("names a shape that it cannot draw", () => {
  expect(() => getIconPath([["polygon", {}]])).toThrow("tagName=polygon");
});
