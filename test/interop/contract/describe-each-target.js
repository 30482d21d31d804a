const { CONTRACT_TARGETS, createTestDirectory } = require("./contract-targets");

/** Calls `defineTests` for each server, with a function that returns its client, its files and a new directory. */
function describeEachTarget(defineTests) {
  describe.each(CONTRACT_TARGETS)("%s", (_name, startTarget) => {
    let target;
    beforeAll(async () => {
      target = await startTarget();
    });
    afterAll(() => target.stop());
    defineTests(async () => ({ ...target, root: await createTestDirectory(target) }));
  });
}

module.exports = { describeEachTarget };
