import { createDirectoryInvalidator } from "./directory-invalidator";

test("many changes to a directory cause one invalidation", () => {
  jest.useFakeTimers();
  const invalidate = jest.fn();
  const invalidator = createDirectoryInvalidator({ invalidate });

  for (let fileIndex = 0; fileIndex < 1000; fileIndex++) invalidator.addDirectory("server", "/site");
  jest.runAllTimers();

  expect(invalidate.mock.calls).toEqual([["server", "/site"]]);
});
